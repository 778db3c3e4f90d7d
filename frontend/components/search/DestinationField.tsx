import { useId, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View, type TextInput, type TextInputKeyPressEvent } from "react-native";
import { useStyles as useFieldStyles } from "@/components/common/Field.styles";
import { IconButton } from "@/components/common/IconButton";
import { OptionRow } from "@/components/common/OptionRow";
import { TextField } from "@/components/common/TextField";
import { useIsWide } from "@/hooks/useIsWide";
import { useShortcuts } from "@/hooks/useShortcuts";
import { isBrowser } from "@/services/platform";
import { useStyles } from "./DestinationField.styles";
import { useSuggestions, type Destination, type Suggestion } from "./useSuggestions";

interface DestinationFieldProps {
  text: string;
  error: string | undefined;
  /** Whether suggestions are wanted. The form ends them when it is used elsewhere. */
  suggesting: boolean;
  onSuggestingEnd: () => void;
  onType: (text: string) => void;
  onPick: (destination: Destination) => void;
  onSubmit: () => void;
}

const NONE = -1;

// A press on a suggestion must not take the focus, which would close the list under the pointer.
const listboxProps: object = isBrowser
  ? { role: "listbox", onMouseDown: (event: MouseEvent) => event.preventDefault() }
  : {};

export function DestinationField(props: DestinationFieldProps) {
  const { text, error, suggesting, onSuggestingEnd, onType, onPick, onSubmit } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const wide = useIsWide();
  const listId = useId();
  const input = useRef<TextInput>(null);
  const [highlight, setHighlight] = useState(NONE);
  const suggestions = useSuggestions(text, suggesting);
  const open = suggestions.length > 0;
  const highlighted = suggestions[highlight];
  const label = t("search.form.destination");

  useShortcuts([{ keys: ["/"], label: t("search.title"), run: () => input.current?.focus() }]);

  function type(typed: string) {
    setHighlight(NONE);
    onType(typed);
  }

  function pick({ value }: Suggestion) {
    onPick(value);
    if (!wide) Keyboard.dismiss();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key } = event.nativeEvent;
    if (key === "Escape") onSuggestingEnd();
    if (!open || (key !== "ArrowDown" && key !== "ArrowUp")) return;
    event.preventDefault();
    const last = suggestions.length - 1;
    if (key === "ArrowDown") setHighlight(highlight < last ? highlight + 1 : 0);
    else setHighlight(highlight > 0 ? highlight - 1 : last);
  }

  return (
    <View>
      <TextField
        ref={input}
        label={label}
        placeholder={t("search.form.destinationHint")}
        icon="search-outline"
        value={text}
        error={error}
        onChangeText={type}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => (highlighted ? pick(highlighted) : onSubmit())}
        // On a phone the list is part of the page, and closing it would move what is being tapped.
        onBlur={wide ? onSuggestingEnd : undefined}
        blurOnSubmit={false}
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        role="combobox"
        aria-expanded={open}
        aria-autocomplete="list"
        aria-controls={open ? listId : undefined}
        aria-activedescendant={highlighted && `${listId}-${highlight}`}
        trailing={
          text !== "" && (
            <IconButton
              icon="close-circle"
              label={t("common.clear")}
              onPress={() => {
                type("");
                input.current?.focus();
              }}
              style={fieldStyles.inset}
            />
          )
        }
      />
      {open && (
        <View
          id={listId}
          aria-label={t("search.form.suggestions")}
          style={[styles.list, wide && styles.floating]}
          {...listboxProps}
        >
          {suggestions.map((suggestion, index) => (
            <OptionRow
              key={index}
              id={`${listId}-${index}`}
              role="option"
              tabIndex={-1}
              aria-selected={index === highlight}
              highlighted={index === highlight}
              label={suggestion.value.destination}
              detail={suggestion.detail}
              icon={suggestion.icon}
              onPress={() => pick(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
