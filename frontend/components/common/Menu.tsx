import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tone } from "@/theme/palettes";
import { arrowFocus } from "@/utils/arrowFocus";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { OptionRow } from "./OptionRow";
import { Popover } from "./Popover";

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuProps {
  label?: string;
  /** Opens from a button that shows `label` and this icon, instead of from three dots. */
  icon?: IconName;
  /** `false` entries are left out, so that items can be written as `canEdit && {…}`. */
  items: (MenuItem | false)[];
}

export function Menu({ label, icon, items }: MenuProps) {
  const { t } = useTranslation();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const title = label ?? t("common.more");
  const shown = items.filter((item) => item !== false);
  const opener = { ref: anchor, label: title, "aria-expanded": open, onPress: () => setOpen(true) };
  if (shown.length === 0) return null;

  return (
    <>
      {icon ? (
        <Button icon={icon} {...opener} />
      ) : (
        <IconButton icon="ellipsis-horizontal" {...opener} />
      )}
      <Popover open={open} title={title} anchor={anchor} onClose={() => setOpen(false)}>
        <View role="menu" aria-label={title} {...arrowFocus}>
          {shown.map(({ onPress, ...item }) => (
            <OptionRow
              key={item.label}
              role="menuitem"
              onPress={() => {
                setOpen(false);
                onPress();
              }}
              {...item}
            />
          ))}
        </View>
      </Popover>
    </>
  );
}
