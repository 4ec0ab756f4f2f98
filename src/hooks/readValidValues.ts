import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Validates `form`. Resolves with its parsed values, or with null after showing its errors. */
export function readValidValues<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): Promise<Output | null> {
  return new Promise((resolve) => void form.handleSubmit(resolve, () => resolve(null))());
}
