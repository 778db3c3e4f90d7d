import { get, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import { fieldFaults, type ApiError } from "@/api/errors";

/** Puts a refusal's faults under their fields. False if none fits, and it needs showing elsewhere. */
export function showFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  error: ApiError
): boolean {
  const faults = Object.entries(fieldFaults(error)).filter(
    ([field]) => get(form.getValues(), field) !== undefined
  );
  faults.forEach(([field, message], index) =>
    form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 })
  );
  return faults.length > 0;
}
