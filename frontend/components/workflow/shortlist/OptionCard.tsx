import { dayIn } from "@staydesk/domain/common/dates";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { Fact } from "@/components/reservations/Fact";
import { HotelHeading } from "@/components/reservations/HotelHeading";
import { formatDateRange } from "@/utils/dates";
import { describeCancellation, joined, nightsText, partyText, roomText } from "@/utils/stayText";
import { OptionActions, type OptionProps } from "./OptionActions";
import { styles } from "./OptionCard.styles";
import { OptionPrice } from "./OptionPrice";
import { OptionStatePill } from "./OptionStatePill";
import { RemoveOption } from "./RemoveOption";

export function OptionCard(props: OptionProps) {
  const { shortlist, option, position } = props;
  const { hotel, checkIn, checkOut, supplier, current, priced } = option;
  const { t } = useTranslation();
  const today = dayIn(hotel.timezone, shortlist.checkedAt);

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.heading}>
        <Row>
          <Row fill wrap style={styles.marks}>
            <Text variant="overline" tone="muted">
              {t("workflow.option.position", { position })}
            </Text>
            <OptionStatePill option={option} />
          </Row>
          <RemoveOption {...props} />
        </Row>
        <HotelHeading hotel={hotel} />
      </Column>
      <OptionPrice option={option} />
      <Divider />
      <Column gap="sm" style={styles.facts}>
        <Fact
          icon="calendar-outline"
          text={joined(formatDateRange(checkIn, checkOut), nightsText(option))}
        />
        <Fact icon="people-outline" text={partyText(option)} />
        <Fact icon="bed-outline" text={roomText(option)} />
        <Fact icon="briefcase-outline" text={t("reservations.suppliedBy", { supplier })} />
        <Fact {...describeCancellation(current ?? priced, today)} />
      </Column>
      <OptionActions {...props} />
    </Card>
  );
}
