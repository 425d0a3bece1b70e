import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { enqueueMessage } from '@/lib/chat/outbox';
import { saveMessageDraft, useChatStore } from '@/store/useChatStore';
import { useSocketStore } from '@/store/useSocketStore';
import { showToast } from '@/store/useToastStore';

export const MAX_MESSAGE_LENGTH = 2000;

interface Composer {
  draft: string;
  /** In code points, as the server counts. */
  characterCount: number;
  isOffline: boolean;
  setDraft(text: string): void;
  sendDraft(): void;
}

export function useComposer(conversationId: string): Composer {
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  const draft = useChatStore(({ drafts }) => drafts[conversationId] ?? '');
  const isDisconnected = useSocketStore(({ status }) => status === 'disconnected');
  const isOffline = !useIsOnline() || isDisconnected;
  const text = draft.trim();
  const setDraft = (newDraft: string): void => saveMessageDraft(conversationId, newDraft);

  function sendDraft(): void {
    if (isOffline) return showToast({ message: t('common.offline'), tone: 'offline' });
    enqueueMessage(conversationId, text);
    setDraft('');
    // Waiting for a reply is the first moment when notifications matter.
    void pushGateway.requestPermission();
  }

  return { draft, characterCount: [...text].length, isOffline, setDraft, sendDraft };
}
