import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";
import { space } from "@/theme/tokens";
import { Card } from "./Card";
import { Column, Row } from "./Flex";
import { useStyles } from "./Skeleton.styles";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = "100%", height = space.md }: SkeletonProps) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

/** The outline of a list or a detail that is on its way. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="progressbar" aria-label={t("common.loading")} accessible>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width={index % 2 ? "38%" : "52%"} height={space.lg} />
            <Skeleton width="16%" height={space.lg} />
          </Row>
          <Skeleton width={index % 2 ? "60%" : "30%"} />
        </Card>
      ))}
    </Column>
  );
}
