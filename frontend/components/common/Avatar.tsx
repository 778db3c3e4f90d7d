import { View } from "react-native";
import { useStyles } from "./Avatar.styles";
import { Text } from "./Text";

function initialsOf(name: string) {
  const letters = name.match(/(?<=^|\s)\p{L}/gu) ?? [];
  return `${letters[0] ?? ""}${letters.length > 1 ? letters.at(-1) : ""}`.toUpperCase();
}

/** Decorative: show the name beside it. */
export function Avatar({ name, small }: { name: string; small?: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, small && styles.small]}>
      <Text variant={small ? "overline" : "label"} tone="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
