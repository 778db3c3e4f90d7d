import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { parentOf } from "@/navigation/links";
import { onFirstLine, styles } from "./ScreenHeading.styles";
import { useArrivalFocus } from "./useArrivalFocus";

export interface ScreenHeadingProps {
  /** Also the title of the browser's tab. */
  title: string;
  subtitle?: string;
  /** Beside the title. On a phone there is room for two icon buttons or one small button. */
  actions?: ReactNode;
}

const LONG_TITLE = 30;
/** Already large, a title would otherwise fill a phone's screen under the largest text. */
const LARGEST_TITLE_SCALE = 1.3;

export function ScreenHeading({ title, subtitle, actions }: ScreenHeadingProps) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const navigation = useNavigation();
  const takesFocus = useArrivalFocus();
  const nested = parentOf(useRoute().name) !== undefined;
  const phoneVariant = title.length > LONG_TITLE ? "subheading" : "heading";
  const variant = nested && !wide ? phoneVariant : "title";
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start">
        {nested && (
          <IconButton
            icon="arrow-back"
            label={t("common.back")}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Text
          variant={variant}
          maxFontSizeMultiplier={LARGEST_TITLE_SCALE}
          level={1}
          style={[styles.title, onFirstLine(variant)]}
          {...takesFocus}
        >
          {title}
        </Text>
        {actions && (
          <Row gap={wide ? "sm" : "xs"} style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {!!subtitle && (
        <Text
          variant={wide ? "body" : "small"}
          tone="muted"
          style={nested && wide && styles.indented}
        >
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
