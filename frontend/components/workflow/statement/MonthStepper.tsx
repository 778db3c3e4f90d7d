import { plusMonths, type Month } from "@staydesk/domain/workflow/statement";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { formatMonth } from "@/utils/dates";
import { styles } from "./MonthStepper.styles";

interface MonthStepperProps {
  month: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label={t("common.calendar.previous")}
        onPress={() => onChange(plusMonths(month, -1))}
      />
      <Text variant="subheading" level={2} align="center" aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t("common.calendar.next")}
        onPress={() => onChange(plusMonths(month, 1))}
      />
    </Row>
  );
}
