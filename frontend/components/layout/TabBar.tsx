import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/common/Avatar";
import { Column, Row } from "@/components/common/Flex";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { useIsWide } from "@/hooks/useIsWide";
import { useKeyboardShown } from "@/hooks/useKeyboardShown";
import { useMe } from "@/hooks/useMe";
import { useUnreadCount } from "@/hooks/useUnreadCount";
import { openScreen } from "@/navigation/navigate";
import { tabs } from "@/navigation/routes";
import { Logo } from "./Logo";
import { useStyles } from "./TabBar.styles";
import { TabItem } from "./TabItem";

interface TabBarProps {
  selected: number;
  onOpen: (index: number) => void;
}

/** The four tabs: along the bottom when narrow, and a sidebar when wide. */
export function TabBar({ selected, onOpen }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const { user } = useMe();
  const unread = useUnreadCount();

  const items = tabs.map((tab, index) => (
    <TabItem
      key={tab}
      tab={tab}
      count={tab === "RequestsTab" ? unread : 0}
      selected={index === selected}
      onPress={() => onOpen(index)}
    />
  ));

  if (!wide) {
    if (keyboardShown) return null;
    return (
      <View
        role="navigation"
        aria-label={t("common.tabs.label")}
        style={[styles.bottomBar, { paddingBottom: insets.bottom }]}
      >
        <View role="tablist" style={styles.bottomItems}>
          {items}
        </View>
      </View>
    );
  }

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View role="navigation" aria-label={t("common.tabs.label")} style={[styles.sidebar, safeArea]}>
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="subheading">{t("common.appName")}</Text>
      </Row>
      <View role="tablist" aria-orientation="vertical" style={styles.sideItems}>
        {items}
      </View>
      <Touchable onPress={() => openScreen("Account")} style={styles.user}>
        <Avatar name={user.fullName} />
        <Column fill>
          <Text variant="label" numberOfLines={1}>
            {user.fullName}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`common.roles.${user.role}`)}
          </Text>
        </Column>
      </Touchable>
    </View>
  );
}
