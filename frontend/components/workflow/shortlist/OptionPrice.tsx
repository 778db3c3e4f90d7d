import { amountDifference, formatAmount, formatMoney } from "@staydesk/domain/common/money";
import { optionState, type Option } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";

/** The selling price, what it earns at today's net price, and what has changed since it was set. */
export function OptionPrice({ option }: { option: Option }) {
  const { t } = useTranslation();
  const { sellingPrice, priced, current, currency } = option;
  const state = optionState(option);
  const now = state === "changed" && current ? current : priced;
  const margin = amountDifference(sellingPrice, now.total, currency);
  const change = amountDifference(now.total, priced.total, currency);
  const amount = formatMoney(change.replace("-", ""), currency);

  const notes = [
    Number(change) > 0 && t("workflow.option.netRose", { amount }),
    Number(change) < 0 && t("workflow.option.netFell", { amount }),
    now.freeCancelUntil !== priced.freeCancelUntil && t("workflow.option.termsChanged"),
  ].filter(Boolean);

  return (
    <Column gap="xxs">
      {notes.length > 0 && (
        <Text variant="label" tone="warning">
          {notes.join("\n")}
        </Text>
      )}
      <Text variant="heading" tabular tone={state === "gone" ? "muted" : undefined}>
        {formatMoney(sellingPrice, currency)}
      </Text>
      <Text variant="small" tabular tone={Number(margin) < 0 ? "danger" : "muted"}>
        {t("workflow.option.netAndMargin", {
          net: formatAmount(now.total),
          margin: formatAmount(margin),
        })}
      </Text>
    </Column>
  );
}
