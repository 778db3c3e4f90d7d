import { Button, type ButtonProps } from "@/components/common/Button";
import { Row } from "@/components/common/Flex";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { styles } from "./ActionBar.styles";

/** Buttons that share the width of a phone or a tablet, and keep their own size on a desk. */
export function ActionBar({ buttons }: { buttons: ButtonProps[] }) {
  const wide = useIsWide();
  const desk = useIsWide(width.desk);
  return (
    <Row wrap justify="flex-end">
      {buttons.map((button, place) => (
        // Keyed by place, so that the keyboard's focus stays here when a new status swaps the buttons.
        <Button
          key={place}
          {...button}
          icon={wide ? button.icon : undefined}
          style={!desk && styles.stretched}
        />
      ))}
    </Row>
  );
}
