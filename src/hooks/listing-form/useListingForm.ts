import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import {
  type FormFieldName,
  type ListingFields,
  listingFormSchema,
  type ListingFormValues,
  messagesOnlyFormSchema,
} from '@/lib/listing-form/schema';
import { FORM_STEPS, type FormStep, getFieldsBefore, STEP_FIELDS } from '@/lib/listing-form/steps';
import { EMPTY_FORM_VALUES, getChangedEntries } from '@/lib/listing-form/values';
import { type DraftContent, isSameDraft, removeDrafts, saveDraft } from '@/store/useDraftStore';

const TEXT_FIELDS: FormFieldName[] = ['priceSar', 'areaM2', 'description', 'adLicenseNumber'];

export interface ListingFormController {
  form: UseFormReturn<ListingFormValues, unknown, ListingFields>;
  step: FormStep;
  /** Going back always succeeds. Going forward stops at the first step that has an error. */
  goToStep: (step: FormStep) => Promise<void>;
  showFirstInvalidStep: () => void;
}

/** A form whose values equal their starting point has nothing worth keeping. */
function synchronizeDraft(draft: DraftContent): void {
  const changes = getChangedEntries(draft.editBaseline?.values ?? EMPTY_FORM_VALUES, draft.values);
  if (Object.keys(changes).length > 0) saveDraft(draft);
  else removeDrafts((storedDraft) => isSameDraft(storedDraft, draft));
}

/** The values and the current step of the listing form. Every change is saved as a draft. */
export function useListingForm(initialDraft: DraftContent): ListingFormController {
  const [step, setStep] = useState(initialDraft.step);
  const phone = useSignedInUser()?.phone;
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(phone ? listingFormSchema : messagesOnlyFormSchema),
    mode: 'onBlur',
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          synchronizeDraft({ ...initialDraft, values: { ...values }, step });
          // One field can resolve another's error, as choosing land does for bedrooms.
          const invalidFields = getInvalidFields(form);
          if (invalidFields.length > 0) void form.trigger(invalidFields);
        },
      }),
    [form, initialDraft, step],
  );

  useEffect(() => {
    if (phone) form.clearErrors('showPhone');
  }, [form, phone]);

  function showStep(nextStep: FormStep): void {
    Keyboard.dismiss();
    setStep(nextStep);
    synchronizeDraft({ ...initialDraft, values: form.getValues(), step: nextStep });
  }

  function showFirstInvalidStep(): void {
    const [firstField] = getInvalidFields(form);
    if (!firstField) return;
    const invalidStep = FORM_STEPS.find((name) => STEP_FIELDS[name].includes(firstField)) ?? step;
    // Focus scrolls a text field into view. Any other message must not stay behind the keyboard.
    if (invalidStep === step && TEXT_FIELDS.includes(firstField)) form.setFocus(firstField);
    else showStep(invalidStep);
  }

  async function goToStep(nextStep: FormStep): Promise<void> {
    const isForward = FORM_STEPS.indexOf(nextStep) > FORM_STEPS.indexOf(step);
    if (isForward && !(await form.trigger(getFieldsBefore(nextStep)))) showFirstInvalidStep();
    else showStep(nextStep);
  }

  return { form, step, goToStep, showFirstInvalidStep };
}

function getInvalidFields(form: ListingFormController['form']): FormFieldName[] {
  return getFieldsBefore('review').filter((name) => form.getFieldState(name).invalid);
}
