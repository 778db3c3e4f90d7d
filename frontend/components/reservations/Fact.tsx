import { Column, Row } from "@/components/common/Flex";
import { Icon, type IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import type { Tone } from "@/theme/palettes";

interface FactProps {
  icon: IconName;
  tone?: Tone;
  text: string;
}

export function Fact({ icon, tone, text }: FactProps) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size="sm" tone={tone} />
      <Column fill>
        <Text selectable variant="small" tone={tone}>
          {text}
        </Text>
      </Column>
    </Row>
  );
}
