import type { Tone } from "@/theme/palettes";
import { Button, type ButtonProps } from "./Button";
import { styles } from "./EmptyState.styles";
import { Column } from "./Flex";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" role="status" style={styles.state}>
      <IconTile large icon={icon} tone={tone} />
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
