import { amountDifference, formatAmount, formatMoney } from "@staydesk/domain/common/money";
import { optionState, type Option } from "@staydesk/domain/workflow/shortlist";
import { useTranslation } from "react-i18next";
import { Column } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { priceMove } from "@/components/reservations/priceMove";

/** The selling price, what it earns at today's net price, and what has changed since it was set. */
export function OptionPrice({ option }: { option: Option }) {
  const { t } = useTranslation();
  const { sellingPrice, priced, current, currency } = option;
  const state = optionState(option);
  const now = state === "changed" && current ? current : priced;
  const margin = amountDifference(sellingPrice, now.total, currency);
  const move = priceMove(priced.total, now.total, currency);

  return (
    <Column gap="xxs">
      {move && (
        <Text variant="label" tone={move.direction === "up" ? "warning" : "success"}>
          {t(`workflow.option.net.${move.direction}`, move)}
        </Text>
      )}
      {now.freeCancelUntil !== priced.freeCancelUntil && (
        <Text variant="label" tone="warning">
          {t("workflow.option.termsChanged")}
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
