import { Button, type ButtonProps } from "@/components/common/Button";
import { Row } from "@/components/common/Flex";
import { useIsWide } from "@/hooks/useIsWide";
import { styles } from "./ActionBar.styles";

/** Buttons that share a phone's width, and keep their own size and icons on a wider screen. */
export function ActionBar({ buttons }: { buttons: (ButtonProps | false)[] }) {
  const wide = useIsWide();
  return (
    <Row wrap justify="flex-end">
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.label}
              {...button}
              {...(!wide && { icon: undefined, style: styles.stretched })}
            />
          )
      )}
    </Row>
  );
}
