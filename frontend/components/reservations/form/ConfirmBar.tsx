import { formatMoney } from "@staydesk/domain/common/money";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { useOnline } from "@/hooks/useOnline";
import { styles } from "./ConfirmBar.styles";

export type Commitment = "confirm" | "hold";

interface ConfirmBarProps {
  total: string;
  currency: string;
  /** The total that the agent picked, where the supplier's has moved since. */
  pickedAt?: string;
  holdable: boolean;
  /** The agent came to hold rather than to confirm, so the two buttons swap places. */
  holdFirst: boolean;
  busyWith?: Commitment;
  onCommit: (commitment: Commitment) => void;
}

/** The total, beside the buttons that commit to it. */
export function ConfirmBar(props: ConfirmBarProps) {
  const { total, currency, pickedAt, holdable, holdFirst, busyWith, onCommit } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const mainIsHold = holdable && holdFirst;

  const button = (commitment: Commitment) => ({
    label: t(`reservations.create.${commitment}`),
    busy: busyWith === commitment,
    disabled: !online || (busyWith ?? commitment) !== commitment,
    onPress: () => onCommit(commitment),
  });

  return (
    <Column gap="sm" style={styles.grow}>
      <OfflineHint />
      <Row wrap>
        <Column style={styles.total}>
          <Text variant="caption" tone={pickedAt ? "warning" : "muted"}>
            {pickedAt
              ? t("reservations.create.pickedAt", { price: formatMoney(pickedAt, currency) })
              : t("reservations.field.net")}
          </Text>
          <Text variant="subheading" tabular>
            {formatMoney(total, currency)}
          </Text>
        </Column>
        <Row gap="xs" style={styles.buttons}>
          {holdable && (
            <Button weight="bare" size="lg" {...button(mainIsHold ? "confirm" : "hold")} />
          )}
          <Button
            weight="filled"
            size="lg"
            style={styles.grow}
            {...button(mainIsHold ? "hold" : "confirm")}
          />
        </Row>
      </Row>
    </Column>
  );
}
