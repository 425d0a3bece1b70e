import { useShallow } from 'zustand/react/shallow';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { type Draft, useDraftStore } from '@/store/useDraftStore';

/** The signed-in user's drafts, most recently saved first. */
export function useDrafts(): Draft[] {
  const userId = useSignedInUser()?.id;
  return useDraftStore(
    useShallow(({ drafts }) => drafts.filter((draft) => draft.userId === userId)),
  );
}
