import { useTranslation } from "react-i18next";
import { useTheme } from "@/theme/useTheme";
import { Row } from "./Flex";
import { Icon } from "./Icon";

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row gap="xxs" role="img" aria-label={t("common.stars", { count })}>
      {Array.from({ length: count }, (_, index) => (
        <Icon key={index} name="star" size="xs" color={tones.warning.mark} />
      ))}
    </Row>
  );
}
