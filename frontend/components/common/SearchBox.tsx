import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput, TextInputKeyPressEvent } from "react-native";
import { useDebounced } from "@/hooks/useDebounced";
import { useShortcuts } from "@/hooks/useShortcuts";
import { pressShortcut } from "@/services/shortcuts";
import { useStyles } from "./Field.styles";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface SearchBoxProps {
  /** Its name, and its placeholder unless there is another. */
  label: string;
  placeholder?: string;
  value: string;
  /** Called when typing pauses, so that it can go straight into a URL or a query. */
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_LENGTH = 100;

export function SearchBox({ label, placeholder, value, onChange, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(value);
  const settled = useDebounced(text);

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== settled) setText(value);
  }

  const report = useEffectEvent((typed: string) => typed !== value && onChange(typed));
  useEffect(() => void report(settled), [settled]);

  useShortcuts([
    { keys: ["/"], label: t("common.shortcuts.search"), run: () => input.current?.focus() },
  ]);

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    if (key === "Escape") input.current?.blur();
    if (key === "ArrowDown" && pressShortcut(key)) event.preventDefault();
  }

  return (
    <Input
      ref={input}
      role="searchbox"
      aria-label={label}
      icon="search-outline"
      placeholder={placeholder ?? label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => {
        input.current?.blur();
        if (text !== value) onChange(text);
      }}
      onKeyPress={onKeyPress}
      maxLength={MAX_LENGTH}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== "" && (
          <IconButton
            icon="close-circle"
            label={t("common.clear")}
            onPress={() => setText("")}
            style={styles.inset}
          />
        )
      }
    />
  );
}
