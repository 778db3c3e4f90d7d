import { useLayoutEffect, useState, type ReactNode, type RefObject } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScaledSize,
  type ViewStyle,
} from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { space, width } from "@/theme/tokens";
import { Dialog } from "./Dialog";
import { Overlay } from "./Overlay";
import { useStyles } from "./Popover.styles";

interface PopoverProps {
  open: boolean;
  title: string;
  /** The control that it opens from. */
  anchor: RefObject<View | null>;
  onClose: () => void;
  minWidth?: number;
  children: ReactNode;
}

/** A bottom sheet when narrow, and a panel at its anchor when wide. */
export function Popover({ open, ...props }: PopoverProps) {
  const wide = useIsWide();
  if (!open) return null;
  if (wide) return <AnchoredPopover {...props} />;
  return (
    <Dialog flush title={props.title} onClose={props.onClose}>
      {props.children}
    </Dialog>
  );
}

const MAX_HEIGHT = 400;

function placeAt(anchor: LayoutRectangle, minWidth: number, window: ScaledSize): ViewStyle {
  const panelWidth = Math.max(anchor.width, minWidth);
  const fitsRightwards = anchor.x + panelWidth + space.lg <= window.width;
  const left = fitsRightwards ? anchor.x : anchor.x + anchor.width - panelWidth;
  const below = window.height - anchor.y - anchor.height;
  const opensDown = below >= Math.min(MAX_HEIGHT, anchor.y);
  return {
    left,
    width: panelWidth,
    maxHeight: Math.min(MAX_HEIGHT, (opensDown ? below : anchor.y) - space.lg),
    ...(opensDown
      ? { top: anchor.y + anchor.height + space.xs }
      : { bottom: window.height - anchor.y + space.xs }),
  };
}

function AnchoredPopover(props: Omit<PopoverProps, "open">) {
  const { title, anchor, onClose, minWidth = width.menu, children } = props;
  const styles = useStyles();
  const window = useWindowDimensions();
  const [frame, setFrame] = useState<LayoutRectangle>();

  useLayoutEffect(() => {
    anchor.current?.measureInWindow((x, y, width, height) => setFrame({ x, y, width, height }));
  }, [anchor, window]);

  if (!frame) return null;
  return (
    <Overlay label={title} onClose={onClose} dimmed={false}>
      <View style={[styles.panel, placeAt(frame, minWidth, window)]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
