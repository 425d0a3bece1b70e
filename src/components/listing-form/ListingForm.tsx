import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OnlineButton } from '@/components/ui/OnlineButton';
import { Screen } from '@/components/ui/Screen';
import { useListingForm } from '@/hooks/listing-form/useListingForm';
import { useIsAddingMedia } from '@/hooks/listing-form/useMediaPicker';
import { useIsResolvingPinArea } from '@/hooks/listing-form/usePinArea';
import { useSaveListing } from '@/hooks/listing-form/useSaveListing';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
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

const DOUBLE_TAP_INTERVAL_MS = 400;

const STEP_COMPONENTS: Record<FormStep, ComponentType<StepProps>> = {
  basics: BasicsStep,
  details: DetailsStep,
  media: MediaStep,
  location: LocationStep,
  contact: ContactStep,
  review: ReviewStep,
};

/** A change made during a save would be deleted with the draft, so the step takes no touches. */
const styles = StyleSheet.create({ readOnly: { pointerEvents: 'box-only' } });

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
  const isAddingMedia = useIsAddingMedia(draft.listingId);
  const isResolvingPinArea = useIsResolvingPinArea();
  const isBusy = saver.isSaving || isAddingMedia || isResolvingPinArea;
  const isStepNew = useDebouncedValue(step, DOUBLE_TAP_INTERVAL_MS) !== step;

  useSuccessEffect({ data: saver.savedListing }, () => {
    if (isEditing) navigateBack();
    else router.dismissTo(`/my-listings?publishedId=${draft.listingId}`);
  });

  const saveButton = (
    <OnlineButton
      variant="gold"
      size="small"
      label={t('common.save')}
      isLoading={isBusy}
      className="me-1"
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
        headerContent={
          <StepIndicator currentStep={step} disabled={saver.isSaving} onSelect={goToStep} />
        }
      >
        <View className="flex-1" style={saver.isSaving && styles.readOnly}>
          <Step
            userId={draft.userId}
            listingId={draft.listingId}
            serverMedia={serverMedia}
            isEditing={isEditing}
            goToStep={goToStep}
            actions={
              <StepActions
                controller={controller}
                saver={saver}
                isEditing={isEditing}
                isBusy={isBusy}
                isStepNew={isStepNew}
              />
            }
          />
        </View>
      </Screen>
      <LeaveGuard draftKey={draft} isSaving={saver.isSaving} />
      <ConflictSheet saver={saver} />
    </FormProvider>
  );
}
