import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { useTheme } from "@/theme/useTheme";
import { Button, type ButtonProps } from "./Button";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { styles } from "./Notice.styles";
import { Text } from "./Text";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  onDismiss?: () => void;
  /** Square and slim, to run across the top of the app. */
  banner?: boolean;
  children?: ReactNode;
}

export const toneIcons: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  accent: "information-circle-outline",
  info: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

export function Notice(props: NoticeProps) {
  const { tone = "info", icon, title, message, action, onDismiss, banner, children } = props;
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, banner && styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Row fill wrap justify="flex-end">
        <Row align="flex-start" style={styles.content}>
          <Icon name={icon ?? toneIcons[tone]} tone={tone} />
          <Column fill gap="xxs" style={styles.words}>
            {!!title && (
              <Text variant="label" tone={tone}>
                {title}
              </Text>
            )}
            {!!message && <Text variant="small">{message}</Text>}
            {children}
          </Column>
        </Row>
        {action && <Button size="sm" {...action} />}
      </Row>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t("common.dismiss")}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}
