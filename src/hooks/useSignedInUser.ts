import { useAuthStore } from '@/store/useAuthStore';
import type { User } from '@/types/api';

/** The signed-in user, or null for a guest. */
export function useSignedInUser(): User | null {
  return useAuthStore((auth) => auth.user);
}
