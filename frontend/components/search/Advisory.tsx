import type { Advisory } from "@staydesk/domain/catalog/schemas";
import { Notice } from "@/components/common/Notice";
import { Pill } from "@/components/common/Pill";
import { i18n } from "@/i18n/i18n";

const risks = [
  { below: 2.5, level: "low", tone: "neutral", icon: "shield-checkmark-outline" },
  { below: 3.5, level: "medium", tone: "warning", icon: "shield-half-outline" },
  { below: 4.5, level: "high", tone: "danger", icon: "warning-outline" },
] as const;
const extreme = { level: "extreme", tone: "danger", icon: "warning-outline" } as const;

function describe({ score }: Advisory) {
  const { level, tone, icon } = risks.find(({ below }) => score < below) ?? extreme;
  return { tone, icon, level: i18n.t(`search.advisory.${level}`), score: score.toFixed(1) };
}

export function AdvisoryBadge({ advisory }: { advisory: Advisory }) {
  const { level, score, ...look } = describe(advisory);
  return <Pill label={`${level} ${score}`} {...look} />;
}

export function AdvisoryNotice({ advisory }: { advisory: Advisory }) {
  const { level, score, ...look } = describe(advisory);
  const title = i18n.t("search.advisory.title", { level, score });
  return <Notice title={title} message={advisory.message} {...look} />;
}
