import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { Logo } from "@/components/layout/Logo";
import { Screen } from "@/components/layout/Screen";

interface AuthScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The frame of every screen on the way in. */
export function AuthScreen(props: AuthScreenProps) {
  const { t } = useTranslation();
  const brand = (
    <Row gap="md">
      <Logo />
      <Text variant="subheading">{t("common.appName")}</Text>
    </Row>
  );
  return <Screen width="dialog" top={brand} {...props} />;
}
