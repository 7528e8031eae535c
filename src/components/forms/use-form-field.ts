import { type FieldPath, type FieldValues, type RefCallBack, useController, type UseFormReturn } from 'react-hook-form';

export interface FormFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
}

interface FormField<Value> {
  readonly value: Value;
  /** Stores `value` and clears the field's error. */
  readonly setValue: (value: Value) => void;
  readonly errorMessage: string | undefined;
  /** Receives the object whose `focus` method is called when this field has the form's first error. */
  readonly setFocusTarget: RefCallBack;
}

/** Subscribes the calling component, and not the whole form, to one field whose value has the type `Value`. */
export function useFormField<Values extends FieldValues, Value = string | null>({
  form,
  name,
}: FormFieldProps<Values>): FormField<Value> {
  const { field, fieldState } = useController({ control: form.control, name });

  function setValue(value: Value): void {
    field.onChange(value);
    if (fieldState.error) form.clearErrors(name);
  }

  return { value: field.value, setValue, errorMessage: fieldState.error?.message, setFocusTarget: field.ref };
}
