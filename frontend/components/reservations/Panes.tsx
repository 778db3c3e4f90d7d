import type { ReactNode } from "react";
import { Column, Row } from "@/components/common/Flex";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { styles } from "./Panes.styles";

interface PanesProps {
  aside: ReactNode;
  /** In a single column, the aside comes before the rest. */
  asideFirst?: boolean;
  children: ReactNode;
}

/** Two columns of cards on a desk, and one on anything narrower. */
export function Panes({ aside, asideFirst, children }: PanesProps) {
  if (!useIsWide(width.desk)) {
    return (
      <Column gap="md">
        {asideFirst && aside}
        {children}
        {!asideFirst && aside}
      </Column>
    );
  }
  return (
    <Row gap="lg" align="flex-start">
      <Column fill gap="lg">
        {children}
      </Column>
      <Column gap="lg" style={styles.aside}>
        {aside}
      </Column>
    </Row>
  );
}
