import type { ReactNode } from 'react';

import type { FormStep } from '@/lib/listing-form/steps';
import type { Media } from '@/types/api';

export interface StepProps {
  userId: string;
  listingId: string;
  isEditing: boolean;
  /** The media of the published listing; empty for a new one. */
  serverMedia: readonly Media[];
  goToStep: (step: FormStep) => void;
  /** The buttons that the step pins to the bottom of the screen. */
  actions: ReactNode;
}
