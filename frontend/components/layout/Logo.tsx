import { Image } from "react-native";
import { iconSize } from "@/theme/tokens";

const bell = require("@/assets/favicon.png");

export function Logo({ size = iconSize.xl }: { size?: number }) {
  return <Image aria-hidden source={bell} style={{ width: size, height: size }} />;
}
