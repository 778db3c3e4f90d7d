import { formatMoney } from "@staydesk/domain/common/money";
import { DetailRow } from "@/components/common/DetailRow";
import { Text, type TextProps } from "@/components/common/Text";

interface MoneyRowProps extends Pick<TextProps, "variant" | "tone"> {
  label: string;
  amount: string;
  currency: string;
}

export function MoneyRow({ label, amount, currency, ...look }: MoneyRowProps) {
  return (
    <DetailRow label={label}>
      <Text selectable tabular align="right" {...look}>
        {formatMoney(amount, currency)}
      </Text>
    </DetailRow>
  );
}
