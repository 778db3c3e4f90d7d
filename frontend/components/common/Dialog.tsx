import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "@/hooks/useIsWide";
import { useStyles } from "./Dialog.styles";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export interface DialogProps {
  /** Leave it out to show the dialog for as long as it is mounted. */
  open?: boolean;
  title: string;
  onClose: () => void;
  /** Buttons, with the one that commits last. They stay in view while the content scrolls. */
  actions?: ReactNode;
  /** Wider on a desk, for a form or a list. */
  roomy?: boolean;
  /** Content reaches the edges. */
  flush?: boolean;
  /** For what cannot be shown again. */
  ignoresTapOutside?: boolean;
  children?: ReactNode;
}

/** A bottom sheet when narrow, and a centred card when wide. */
export function Dialog(props: DialogProps) {
  const { open = true, title, onClose, actions, roomy, flush, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  return (
    <Overlay
      label={title}
      onClose={onClose}
      ignoresTapOutside={props.ignoresTapOutside}
      style={wide ? styles.centred : [styles.atBottom, { marginTop: insets.top }]}
    >
      <View
        style={[
          styles.panel,
          wide ? [styles.card, roomy && styles.roomy] : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.heading}>
          <Text variant="subheading" level={2}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={flush ? styles.flushBody : styles.body}
        >
          {children}
        </ScrollView>
        {actions && <View style={[styles.actions, wide && styles.actionRow]}>{actions}</View>}
      </View>
    </Overlay>
  );
}
