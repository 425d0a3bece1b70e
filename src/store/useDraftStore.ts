import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ListingFormValues } from '@/lib/listing-form/schema';
import type { FormStep } from '@/lib/listing-form/steps';
import type { EditBaseline } from '@/lib/listing-form/values';

import { createPersistOptions } from './persistence';

export interface Draft {
  userId: string;
  listingId: string;
  values: ListingFormValues;
  step: FormStep;
  /** Null for a listing that has not been published. */
  editBaseline: EditBaseline | null;
  savedAt: string;
}

interface DraftState {
  /** Most recently saved first. */
  drafts: Draft[];
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [] }), createPersistOptions('drafts', 1)),
);

export function saveDraft(draft: Omit<Draft, 'savedAt'>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: [
      { ...draft, savedAt: new Date().toISOString() },
      ...drafts.filter(({ listingId }) => listingId !== draft.listingId),
    ],
  }));
}

export function removeDrafts(isMatch: (draft: Draft) => boolean): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => !isMatch(draft)) }));
}
