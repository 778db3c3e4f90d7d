import { useTranslation } from "react-i18next";
import type { ButtonProps } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";

interface NoAvailabilityProps {
  /** Present while filters may be the reason. */
  onClearFilters: (() => void) | undefined;
  message: string;
  action: ButtonProps;
}

export function NoAvailability({ onClearFilters, message, action }: NoAvailabilityProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t("search.unavailable.title")}
      message={onClearFilters ? t("search.unavailable.filtered") : message}
      action={
        onClearFilters ? { label: t("search.filters.clear"), onPress: onClearFilters } : action
      }
    />
  );
}
