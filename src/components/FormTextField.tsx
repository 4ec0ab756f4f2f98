import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useErrorText } from './useErrorText';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/**
 * A `TextField` bound to react-hook-form. Validation messages are keys of the `errors` namespace.
 * Move the focus with the form's `setFocus(name)`.
 */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const getErrorText = useErrorText();
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={field.value ?? ''}
      error={getErrorText(fieldState.error?.message)}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
