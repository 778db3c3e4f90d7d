import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import type { ApiError } from "@/api/errors";
import { showFieldErrors } from "@/utils/showFieldErrors";
import { useAction } from "./useAction";

/** A form that is checked by `schema` and then sent. `error` is a failure that no field could show. */
export function useServerForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  send: (values: Output) => Promise<unknown>
) {
  const resolver = zodResolver(schema);
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues, mode: "onTouched" });
  const { run, busy } = useAction(send);
  const [error, setError] = useState<ApiError>();

  const submit = form.handleSubmit(async (values) => {
    setError(undefined);
    const outcome = await run(values);
    if (!outcome.ok && !showFieldErrors(form, outcome.error)) setError(outcome.error);
  });
  return { form, control: form.control, submit: () => void submit(), busy, error };
}
