import { beginsWords, fold, foldedWords } from "@staydesk/domain/common/text";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isBrowser } from "@/services/platform";
import { arrowFocus } from "@/utils/arrowFocus";
import type { IconName } from "./Icon";
import { Input } from "./Input";
import { styles } from "./OptionList.styles";
import { OptionRow } from "./OptionRow";
import { Text } from "./Text";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onPick: (value: Value) => void;
}

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 50;

/** The choices of a `Select`. A long list gets a box that filters it. */
export function OptionList<Value>({ label, options, value, onPick }: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const words = foldedWords(typed);
  const searchable = options.length >= SEARCHABLE_FROM;
  const isChosen = (option: Option<Value>) => option.value === value;
  // In a long list, the present choice leads until something is typed.
  const matches =
    searchable && words.length === 0
      ? [...options.filter(isChosen), ...options.filter((option) => !isChosen(option))]
      : options.filter((option) =>
          beginsWords(words, fold(`${option.label} ${option.detail ?? ""}`))
        );
  const [best] = matches;
  const hidden = matches.length - MOST_SHOWN;

  // After a frame, so that the dialog has first noted where to give the focus back.
  const start = useRef<View>(null);
  const startIndex = Math.max(0, matches.findIndex(isChosen));
  useEffect(() => {
    if (isBrowser && !searchable) requestAnimationFrame(() => start.current?.focus());
  }, [searchable]);

  return (
    <>
      {searchable && (
        <View style={styles.filter}>
          <Input
            role="searchbox"
            aria-label={t("common.field.filter")}
            placeholder={t("common.field.filter")}
            icon="search-outline"
            autoFocus
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
            onKeyPress={({ nativeEvent }) =>
              isBrowser && nativeEvent.key === "ArrowDown" && start.current?.focus()
            }
            onSubmitEditing={() => best && words.length > 0 && onPick(best.value)}
          />
        </View>
      )}
      <View role="radiogroup" aria-label={label} {...arrowFocus}>
        {matches.slice(0, MOST_SHOWN).map(({ value: choice, ...option }, index) => (
          <OptionRow
            key={String(choice)}
            ref={index === startIndex ? start : undefined}
            role="radio"
            aria-checked={choice === value}
            checked={choice === value}
            onPress={() => onPick(choice)}
            {...option}
          />
        ))}
      </View>
      {(!best || hidden > 0) && (
        <Text variant="small" tone="muted" style={styles.note}>
          {best ? t("common.field.more", { count: hidden }) : t("common.field.noMatch")}
        </Text>
      )}
    </>
  );
}
