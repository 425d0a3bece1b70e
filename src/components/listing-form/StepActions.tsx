import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { OnlineButton } from '@/components/ui/OnlineButton';
import type { ListingFormController } from '@/hooks/listing-form/useListingForm';
import type { ListingSaver } from '@/hooks/listing-form/useSaveListing';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { FORM_STEPS } from '@/lib/listing-form/steps';

interface StepActionsProps {
  controller: ListingFormController;
  saver: ListingSaver;
  isEditing: boolean;
  isBusy: boolean;
  /** Publish appears where Next was, so it must not take the second tap of a double tap. */
  isStepNew: boolean;
}

export function StepActions({
  controller: { step, goToStep },
  saver,
  isEditing,
  isBusy,
  isStepNew,
}: StepActionsProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const previousStep = FORM_STEPS[FORM_STEPS.indexOf(step) - 1];
  const nextStep = FORM_STEPS[FORM_STEPS.indexOf(step) + 1];

  function goToPreviousStep(): void {
    if (previousStep && !saver.isSaving) void goToStep(previousStep);
  }
  useHardwareBack(goToPreviousStep, isFocused && previousStep !== undefined);

  return (
    <>
      {previousStep && (
        <Button
          variant="outline"
          label={t('listingForm.previousStep')}
          disabled={saver.isSaving}
          className="min-w-28"
          onPress={goToPreviousStep}
        />
      )}
      {nextStep ? (
        <Button
          label={t('common.next')}
          isLoading={isBusy}
          className="flex-1"
          onPress={() => goToStep(nextStep)}
        />
      ) : (
        <OnlineButton
          variant="gold"
          label={t(isEditing ? 'listingForm.review.saveChanges' : 'listingForm.review.publish')}
          disabled={isStepNew}
          isLoading={isBusy}
          className="flex-1"
          onPress={() => saver.submitForm()}
        />
      )}
    </>
  );
}
