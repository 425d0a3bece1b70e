import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const INSTALLATION_ID_KEY = 'laqta.installationId';

let installationId = randomUUID();

export async function loadInstallation(): Promise<{ isFirstLaunch: boolean }> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) installationId = storedId;
  else await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return { isFirstLaunch: !storedId };
}

/** A random UUID that identifies this installation, signed in or not. */
export function getInstallationId(): string {
  return installationId;
}
