import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Options for a store that is kept in AsyncStorage and rehydrated behind the splash screen.
 * A change to the stored shape needs a higher `version` and a `migrate` function.
 */
export function createPersistOptions<State, Stored = State>(
  name: string,
  version: number,
): PersistOptions<State, Stored> {
  return {
    name: `laqta.${name}`,
    version,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  };
}
