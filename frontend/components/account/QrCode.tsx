import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { lightTheme } from "@/theme/palettes";
import { space } from "@/theme/tokens";

/** Dark on light in either scheme, because not every scanner reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ""))
  );
  const side = size * space.xs;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={lightTheme.colors.card} />
        <Path d={squares.join("")} fill={lightTheme.colors.text} />
      </Svg>
    </View>
  );
}
