import { boardNames } from "@staydesk/domain/catalog/schemas";
import { dayIn } from "@staydesk/domain/common/dates";
import { removeOption } from "@staydesk/domain/workflow/endpoints";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/common/Card";
import { Column, Row } from "@/components/common/Flex";
import { Icon, type IconName } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Stars } from "@/components/common/Stars";
import { Text } from "@/components/common/Text";
import { ActionError } from "@/components/connection/ActionError";
import { CancellationTerms } from "@/components/search/OfferTerms";
import { stayText } from "@/utils/stayText";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { translateMessage } from "@/i18n/i18n";
import { OptionActions, type OptionProps } from "./OptionActions";
import { styles } from "./OptionCard.styles";
import { OptionPrice } from "./OptionPrice";
import { OptionStatePill } from "./OptionStatePill";

function Fact({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} size="sm" />
      <Text variant="small">{children}</Text>
    </Row>
  );
}

export function OptionCard(props: OptionProps) {
  const { shortlist, option, position } = props;
  const { t } = useTranslation();
  const online = useOnline();
  const removing = useMutation(removeOption);
  const { hotel } = option;
  const remove = () => removing.run({ params: { id: shortlist.request.id, optionId: option.id } });

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.heading}>
        <Row>
          <Row fill wrap>
            <Text variant="overline" tone="muted">
              {t("workflow.option.position", { position })}
            </Text>
            <OptionStatePill option={option} />
          </Row>
          <IconButton
            icon="trash-outline"
            label={t("workflow.option.remove", { position })}
            disabled={!online}
            style={styles.remove}
            onPress={remove}
          />
        </Row>
        <Text variant="subheading" level={2}>
          {hotel.name}
        </Text>
        <Row>
          <Stars count={hotel.stars} />
          <Text variant="small" tone="muted">
            {hotel.city}
          </Text>
        </Row>
        <ActionError error={removing.error} onRetry={remove} />
      </Column>
      <OptionPrice option={option} />
      <Divider />
      <Column gap="sm" style={styles.facts}>
        <Fact icon="calendar-outline">{stayText(option).replace(" · ", "\n")}</Fact>
        <Fact icon="bed-outline">{option.roomType}</Fact>
        <Fact icon="restaurant-outline">{translateMessage(boardNames[option.board])}</Fact>
        <Fact icon="business-outline">{option.supplier}</Fact>
        <CancellationTerms
          offer={option.current ?? option.priced}
          today={dayIn(hotel.timezone, shortlist.checkedAt)}
        />
      </Column>
      <OptionActions {...props} />
    </Card>
  );
}
