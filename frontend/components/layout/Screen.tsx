import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { Column, Row } from "@/components/common/Flex";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useIsWide } from "@/hooks/useIsWide";
import { parentOf } from "@/navigation/links";
import { width as widths } from "@/theme/tokens";
import { useStyles } from "./Screen.styles";
import { useArrivalFocus } from "./useArrivalFocus";

interface ScreenProps {
  /** The heading, and the title of the browser's tab. */
  title: string;
  subtitle?: string;
  /** Above the title, such as the logo on a signed-out screen. */
  top?: ReactNode;
  /** Beside the title. On a phone there is room for two icon buttons or one small button. */
  actions?: ReactNode;
  /** The main action: always in view, and pinned above the keyboard when narrow. */
  footer?: ReactNode;
  /** `dialog` is a narrow column in the middle, for signed-out screens. */
  width?: "content" | "form" | "dialog";
  /** Turn it off when a child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** A query, for pull to refresh. */
  pull?: { refreshing: boolean; refresh: () => unknown };
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, top, footer, width = "content", scroll = true, scrollRef, pull, children } = props;
  const styles = useStyles();
  const wide = useIsWide();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const centred = width === "dialog";
  const limit = { maxWidth: widths[width] };
  const column = [styles.column, wide && styles.wideColumn, limit];
  // It follows short content, and stays in view below content that scrolls.
  const trailingFooter = wide && !centred && footer;
  const content = (
    <>
      {top}
      <Heading {...props} />
      {children}
      {wide && centred && footer && <View style={styles.stackedFooter}>{footer}</View>}
    </>
  );

  return (
    <View role="main" style={styles.screen}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          style={!!trailingFooter && styles.hugging}
          contentContainerStyle={centred && styles.centred}
          refreshControl={
            pull && <RefreshControl refreshing={pull.refreshing} onRefresh={pull.refresh} />
          }
        >
          <View style={[column, !!trailingFooter && styles.aboveFooter]}>{content}</View>
        </ScrollView>
      ) : (
        <View style={[column, styles.screen, !wide && styles.openBottom]}>{content}</View>
      )}
      {trailingFooter && <View style={[styles.inlineFooter, limit]}>{footer}</View>}
      {!wide && footer && <View style={[styles.stackedFooter, styles.pinned]}>{footer}</View>}
    </View>
  );
}

function Heading({ title, subtitle, actions }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const navigation = useNavigation();
  const takesFocus = useArrivalFocus();
  const nested = parentOf(useRoute().name) !== undefined;
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start">
        {nested && (
          <IconButton
            icon="arrow-back"
            label={t("common.back")}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Text
          variant={nested && !wide ? "heading" : "title"}
          level={1}
          style={styles.title}
          {...takesFocus}
        >
          {title}
        </Text>
        {actions && (
          <Row gap={wide ? "sm" : "xs"} style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {!!subtitle && (
        <Text
          variant={wide ? "body" : "small"}
          tone="muted"
          style={nested && wide && styles.indented}
        >
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
