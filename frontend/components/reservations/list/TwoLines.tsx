import { Column } from "@/components/common/Flex";
import { Text, type TextProps } from "@/components/common/Text";
import { styles } from "./TwoLines.styles";

interface TwoLinesProps extends Pick<TextProps, "variant" | "tone" | "align" | "tabular"> {
  main: string;
  detail: string | false;
}

/** A table cell: a value, and a muted line about it. */
export function TwoLines({ main, detail, ...look }: TwoLinesProps) {
  return (
    <Column style={styles.cell}>
      <Text numberOfLines={2} {...look}>
        {main}
      </Text>
      {detail && (
        <Text variant="caption" tone="muted" align={look.align} numberOfLines={1}>
          {detail}
        </Text>
      )}
    </Column>
  );
}
