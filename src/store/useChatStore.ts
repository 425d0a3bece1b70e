import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Message } from '@/types/api';

import { createPersistOptions } from './persistence';

/** A message that the server has not acknowledged. `isFailed` means that the server refused it. */
export interface OutgoingMessage extends Pick<
  Message,
  'id' | 'conversationId' | 'text' | 'sentAt'
> {
  isFailed: boolean;
}

interface ChatState {
  /** The text in each composer, by conversation id. */
  drafts: Record<string, string | undefined>;
  outbox: OutgoingMessage[];
}

export const useChatStore = create<ChatState>()(
  persist((): ChatState => ({ drafts: {}, outbox: [] }), createPersistOptions('chat', 1)),
);

export function saveMessageDraft(conversationId: string, text: string): void {
  // JSON omits undefined values, so empty drafts do not accumulate in storage.
  useChatStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [conversationId]: text || undefined },
  }));
}

export function clearChatStore(): void {
  useChatStore.setState(useChatStore.getInitialState());
}
