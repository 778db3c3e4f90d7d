import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { useMe } from "@/hooks/useMe";
import { iconSize } from "@/theme/tokens";
import { useStyles } from "./AppHeader.styles";
import { Logo } from "./Logo";

export function AppHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { user, company, sampleData } = useMe();
  return (
    <SafeAreaView edges={["top"]} style={styles.header}>
      <View role="banner" style={[styles.bar, wide && styles.wideBar]}>
        {!wide && <Logo size={iconSize.lg} />}
        <Row style={styles.company}>
          <Text variant="label" numberOfLines={1}>
            {company.legalName}
          </Text>
          <Pill tone="accent" label={t(`common.roles.${user.role}`)} />
        </Row>
        {sampleData && <Pill tone="warning" label={t("common.sampleData")} />}
      </View>
    </SafeAreaView>
  );
}
