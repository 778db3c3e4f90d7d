import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode, type Ref } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { width as widths } from "@/theme/tokens";
import { useStyles } from "./Screen.styles";
import { ScreenHeading, type ScreenHeadingProps } from "./ScreenHeading";

interface ScreenProps extends ScreenHeadingProps {
  /** Above the title, such as the logo on a signed-out screen. */
  top?: ReactNode;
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
      <ScreenHeading {...props} />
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
