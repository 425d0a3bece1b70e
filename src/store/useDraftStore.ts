import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ListingFormValues } from '@/lib/listing-form/schema';
import type { FormStep } from '@/lib/listing-form/steps';
import type { EditBaseline } from '@/lib/listing-form/values';

import { createPersistOptions } from './persistence';

export interface DraftKey {
  userId: string;
  listingId: string;
}

export interface DraftContent extends DraftKey {
  values: ListingFormValues;
  step: FormStep;
  /** Null for a listing that has not been published. */
  editBaseline: EditBaseline | null;
}

export interface Draft extends DraftContent {
  savedAt: string;
}

interface DraftState {
  /** Most recently saved first. */
  drafts: Draft[];
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), createPersistOptions('drafts', 1)),
);

export function isSameDraft(first: DraftKey, second: DraftKey): boolean {
  return first.userId === second.userId && first.listingId === second.listingId;
}

export function findDraft(key: DraftKey): Draft | undefined {
  return useDraftStore.getState().drafts.find((draft) => isSameDraft(draft, key));
}

export function saveDraft(draft: DraftContent): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: [
      { ...draft, savedAt: new Date().toISOString() },
      ...drafts.filter((storedDraft) => !isSameDraft(storedDraft, draft)),
    ],
  }));
}

export function removeDrafts(isMatch: (draft: Draft) => boolean): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !isMatch(draft)) }));
}
