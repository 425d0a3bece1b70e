import { useShallow } from 'zustand/react/shallow';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { type Upload, useUploadStore } from '@/store/useUploadStore';

/** The signed-in user's uploads. Those of other accounts wait until their user signs in. */
export function useUploads(): Upload[] {
  const userId = useSignedInUser()?.id;
  return useUploadStore(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.userId === userId)),
  );
}
