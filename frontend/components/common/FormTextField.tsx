import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` whose text, error and focus belong to a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      // Passing through an empty field is no mistake yet, and an error would move what is being pressed.
      onBlur={value || fieldState.isDirty ? onBlur : undefined}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
