import type { Advisory } from "@staydesk/domain/catalog/schemas";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { Pill } from "@/components/common/Pill";

function riskOf(score: number) {
  if (score < 2.5)
    return { level: "low", tone: "neutral", icon: "shield-checkmark-outline" } as const;
  if (score < 3.5)
    return { level: "medium", tone: "warning", icon: "shield-half-outline" } as const;
  return {
    level: score < 4.5 ? "high" : "extreme",
    tone: "danger",
    icon: "warning-outline",
  } as const;
}

function useRisk({ score }: Advisory) {
  const { t } = useTranslation();
  const { level, ...look } = riskOf(score);
  return { look, words: { level: t(`search.advisory.${level}`), score: score.toFixed(1) } };
}

export function AdvisoryBadge({ advisory }: { advisory: Advisory }) {
  const { t } = useTranslation();
  const { look, words } = useRisk(advisory);
  return <Pill label={t("search.advisory.badge", words)} {...look} />;
}

export function AdvisoryNotice({ advisory }: { advisory: Advisory }) {
  const { t } = useTranslation();
  const { look, words } = useRisk(advisory);
  return <Notice title={t("search.advisory.title", words)} message={advisory.message} {...look} />;
}
