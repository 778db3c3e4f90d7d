import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStyles } from "./UnreadDot.styles";

export function UnreadDot() {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t("requests.unread")} style={useStyles().dot} />;
}
