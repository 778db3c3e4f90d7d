import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { fieldFaults } from "@/api/errors";
import type { ButtonProps } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { QueryView } from "@/components/connection/QueryView";
import { translateMessage } from "@/i18n/i18n";

type PricesViewProps<Data> = ComponentProps<typeof QueryView<Data>> & { edit: ButtonProps };

/** A `QueryView` that offers other dates once check-in has passed, as it has in an old link. */
export function PricesView<Data>({ edit, ...view }: PricesViewProps<Data>) {
  const { t } = useTranslation();
  const fault = view.query.error && fieldFaults(view.query.error).checkIn;
  if (!fault) return <QueryView {...view} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title={t("search.unavailable.passed")}
      message={translateMessage(fault)}
      action={edit}
    />
  );
}
