import { useTranslation } from "react-i18next";
import { CallFailure, type ApiError } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import { ActionError } from "@/components/connection/ActionError";

interface FormErrorProps {
  error: ApiError | undefined;
  onRetry: () => void;
}

/** For forms that take a secret: a wrong one gets no Retry, and too many get the time to wait. */
export function FormError({ error, onRetry }: FormErrorProps) {
  const { t } = useTranslation();
  if (!error || error instanceof CallFailure || error.status >= 500) {
    return <ActionError error={error} onRetry={onRetry} />;
  }
  if (error.code !== "too_many_requests") return <ActionError error={error} />;
  const count = Math.ceil((error.details.retryAfter ?? 1) / 60);
  return <Notice tone="warning" title={t("accounts.tooManyAttempts", { count })} />;
}
