import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { useListingForm } from '@/hooks/listing-form/useListingForm';
import { useSaveListing } from '@/hooks/listing-form/useSaveListing';
import { useSuccessEffect } from '@/hooks/useSuccessEffect';
import { FORM_STEPS, type FormStep } from '@/lib/listing-form/steps';
import { navigateBack } from '@/lib/navigation';
import type { DraftContent } from '@/store/useDraftStore';
import type { Media } from '@/types/api';

import { ConflictSheet } from './ConflictSheet';
import { LeaveGuard } from './LeaveGuard';
import { StepActions } from './StepActions';
import { StepIndicator } from './StepIndicator';
import { BasicsStep } from './steps/BasicsStep';
import { ContactStep } from './steps/ContactStep';
import { DetailsStep } from './steps/DetailsStep';
import { LocationStep } from './steps/LocationStep';
import { MediaStep } from './steps/MediaStep';
import { ReviewStep } from './steps/ReviewStep';
import type { StepProps } from './steps/StepProps';

const STEP_COMPONENTS: Record<FormStep, ComponentType<StepProps>> = {
  basics: BasicsStep,
  details: DetailsStep,
  media: MediaStep,
  location: LocationStep,
  contact: ContactStep,
  review: ReviewStep,
};

interface ListingFormProps {
  /** Read once, when the form opens. */
  initialDraft: DraftContent;
  serverMedia?: readonly Media[];
}

export function ListingForm({ initialDraft, serverMedia = [] }: ListingFormProps) {
  const { t } = useTranslation();
  const [draft] = useState(initialDraft);
  const controller = useListingForm(draft);
  const saver = useSaveListing(draft, controller);
  const { form, step, goToStep } = controller;
  const isEditing = draft.editBaseline !== null;
  const Step = STEP_COMPONENTS[step];

  useSuccessEffect({ data: saver.savedListing }, () => {
    if (isEditing) navigateBack();
    else router.dismissTo('/my-listings');
  });

  const saveButton = (
    <OnlineButton
      variant="gold"
      size="small"
      label={t('common.save')}
      isLoading={saver.isSaving}
      onPress={() => saver.submitForm()}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        variant="navy"
        hasCloseButton
        title={t(isEditing ? 'listingForm.editTitle' : 'listingForm.newTitle')}
        subtitle={t('listingForm.stepPosition', {
          position: FORM_STEPS.indexOf(step) + 1,
          total: FORM_STEPS.length,
        })}
        actions={isEditing && step !== 'review' && saveButton}
        headerContent={<StepIndicator currentStep={step} onSelect={goToStep} />}
      >
        <Step
          userId={draft.userId}
          listingId={draft.listingId}
          serverMedia={serverMedia}
          isEditing={isEditing}
          goToStep={goToStep}
          actions={<StepActions controller={controller} saver={saver} isEditing={isEditing} />}
        />
      </Screen>
      <LeaveGuard draftKey={draft} />
      <ConflictSheet saver={saver} />
    </FormProvider>
  );
}
