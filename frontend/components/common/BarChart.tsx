import { useTranslation } from "react-i18next";
import Svg, { Rect } from "react-native-svg";
import type { Tone } from "@/theme/palettes";
import { radius, size } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { Column, Row } from "./Flex";
import { Text } from "./Text";

export interface Bar {
  label: string;
  /** Sets the bar's length, measured from zero. */
  value: number;
  /** The value as it is written. */
  text: string;
  /** A muted word before the value. */
  note?: string;
  tone?: Tone;
}

/** Horizontal bars. Each carries its name and value as text, so it reads without the picture. */
export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const longest = Math.max(1, ...bars.map(({ value }) => value));
  const shape = { height: size.bar, rx: radius.mark };
  return (
    <Column role="list" aria-label={label} gap="md">
      {bars.map((bar, index) => (
        <Column
          key={index}
          role="listitem"
          gap="xs"
          accessible
          aria-label={t("common.field.named", { label: bar.label, value: bar.text })}
        >
          <Row align="baseline">
            <Column fill>
              <Text variant="small">{bar.label}</Text>
            </Column>
            {!!bar.note && (
              <Text variant="caption" tone="muted" tabular>
                {bar.note}
              </Text>
            )}
            <Text variant="label" tabular>
              {bar.text}
            </Text>
          </Row>
          <Svg aria-hidden width="100%" height={size.bar}>
            <Rect {...shape} width="100%" fill={colors.hover} />
            <Rect
              {...shape}
              width={`${(100 * Math.max(0, bar.value)) / longest}%`}
              fill={tones[bar.tone ?? "accent"].mark}
            />
          </Svg>
        </Column>
      ))}
    </Column>
  );
}
