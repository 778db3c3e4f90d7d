import Svg, { Path, Rect } from "react-native-svg";
import { iconSize } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

/** A reception bell, as on the app's icon. */
export function Logo({ size = iconSize.xl }: { size?: number }) {
  const { colors, tones } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={tones.accent.solid} />
      <Path
        fill={colors.onSolid}
        d="M28 15h8a2 2 0 0 1 0 4h-2v3.1A17 17 0 0 1 49 39v1H15v-1a17 17 0 0 1 15-16.9V19h-2a2 2 0 0 1 0-4zM14.5 43h35a2.5 2.5 0 0 1 0 5h-35a2.5 2.5 0 0 1 0-5z"
      />
    </Svg>
  );
}
