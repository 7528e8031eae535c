import { useRouter } from 'expo-router';
import { type DefaultValues, type FieldValues, get, type Path, useForm, type UseFormReturn } from 'react-hook-form';

import { type FieldIssue, ValidationError } from '../domain/failures/failure';
import { describeFailure } from '../i18n/describe-failure';
import type { Services } from '../services/services';
import { useDialogs } from './use-dialogs';
import { useDiscardGuard } from './use-discard-guard';
import { useLocalizer } from './use-localizer';
import { useOperation } from './use-operation';
import { useServices } from './use-services';

interface EditFormOptions<Values, Result> {
  readonly defaultValues: Values;
  /** The operation that validates and stores the values. The form declares no rules of its own. */
  readonly save: (services: Services, values: Values) => Promise<Result>;
  /** Closes the form. */
  readonly onSaved: (result: Result) => void;
}

interface EditForm<Values extends FieldValues> {
  readonly form: UseFormReturn<Values>;
  readonly submitForm: () => void;
  readonly isSaving: boolean;
  /** Shows the error of a check that precedes `submitForm` in the same way as an error of `save`. */
  readonly showSaveError: (error: Error) => void;
  /** Closes the form without asking, such as after its record is deleted. */
  readonly discardForm: () => void;
}

/** A form that shows the issues of a `ValidationError` beside their fields and asks before discarding changes. */
export function useEditForm<Values extends FieldValues, Result>({
  defaultValues,
  save,
  onSaved,
}: EditFormOptions<Values, Result>): EditForm<Values> {
  const router = useRouter();
  const { haptics } = useServices();
  const localizer = useLocalizer();
  const { showError } = useDialogs();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function hasField({ field }: FieldIssue): boolean {
    return get(form.getValues(), field) !== undefined;
  }

  function showIssues(issues: readonly FieldIssue[]): void {
    haptics.playFeedback('error');
    issues.forEach(({ field, failure }, index) => {
      const fieldPath = field as Path<Values>;
      if (form.getFieldState(fieldPath).invalid) return;
      form.setError(fieldPath, { message: describeFailure(localizer, failure) }, { shouldFocus: index === 0 });
    });
  }

  function showSaveError(error: Error): void {
    if (error instanceof ValidationError && error.issues.every(hasField)) showIssues(error.issues);
    else showError(error);
  }

  const saving = useOperation(save, {
    onSuccess: (result) => {
      haptics.playFeedback('success');
      disableDiscardGuard();
      onSaved(result);
    },
    onError: showSaveError,
  });

  function submitForm(): void {
    form.clearErrors();
    saving.run(form.getValues());
  }

  function discardForm(): void {
    disableDiscardGuard();
    router.back();
  }

  return { form, submitForm, isSaving: saving.isPending, showSaveError, discardForm };
}
