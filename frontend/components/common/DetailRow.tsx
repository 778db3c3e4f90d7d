import type { ReactNode } from "react";
import { styles } from "./DetailRow.styles";
import { Column, Row } from "./Flex";
import { Text } from "./Text";

interface DetailRowProps {
  label: string;
  /** Text, or anything else. */
  children: ReactNode;
  strong?: boolean;
  /** The value goes beneath the label, for notes and addresses. */
  stacked?: boolean;
}

/** A label and its value. */
export function DetailRow({ label, children, strong, stacked }: DetailRowProps) {
  const isText = typeof children === "string" || typeof children === "number";
  const value = isText ? (
    <Text selectable variant={strong ? "strong" : "body"} align={stacked ? "left" : "right"}>
      {children}
    </Text>
  ) : (
    children
  );

  if (stacked) {
    return (
      <Column gap="xxs">
        <Text tone="muted">{label}</Text>
        {value}
      </Column>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
      <Column fill align="flex-end">
        {value}
      </Column>
    </Row>
  );
}
