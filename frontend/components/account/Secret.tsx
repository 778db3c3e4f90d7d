import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, type ButtonProps } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { copyText } from "@/services/clipboard";
import { useStyles } from "./Secret.styles";

/** A link, key or code that is shown once, to be copied. */
export function Secret({ text }: { text: string }) {
  return (
    <View style={useStyles().well}>
      <Text selectable tabular variant="small">
        {text}
      </Text>
    </View>
  );
}

export function CopyButton({ text, ...button }: Omit<ButtonProps, "onPress"> & { text: string }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<boolean>();
  const outcome = t(copied ? "accounts.copy.done" : "accounts.copy.failed");
  return (
    <Button
      {...button}
      icon={copied ? "checkmark" : "copy-outline"}
      label={copied === undefined ? button.label : outcome}
      onPress={() => void copyText(text).then(setCopied)}
    />
  );
}
