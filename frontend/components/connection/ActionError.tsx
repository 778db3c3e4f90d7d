import { useTranslation } from "react-i18next";
import { fieldFaults, isDefinite, type ApiError } from "@/api/errors";
import { Notice } from "@/components/common/Notice";
import { useOnline } from "@/hooks/useOnline";
import { translateMessage } from "@/i18n/i18n";

interface ActionErrorProps {
  error: ApiError | undefined;
  /** Offered only where trying again could help. */
  onRetry?: () => void;
}

/** Why a save or a download failed. */
export function ActionError({ error, onRetry }: ActionErrorProps) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!error) return null;
  const faults = Object.values(fieldFaults(error));
  return (
    <Notice
      tone="danger"
      title={translateMessage(error.message)}
      message={faults.map(translateMessage).join("\n")}
      action={
        onRetry && !isDefinite(error)
          ? { label: t("common.retry"), icon: "refresh", disabled: !online, onPress: onRetry }
          : undefined
      }
    />
  );
}
