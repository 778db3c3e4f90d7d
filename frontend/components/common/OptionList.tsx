import { beginsWords, fold, foldedWords } from "@staydesk/domain/common/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
  const matches = options.filter((option) =>
    beginsWords(words, fold(`${option.label} ${option.detail ?? ""}`))
  );
  const [best] = matches;
  const hidden = matches.length - MOST_SHOWN;

  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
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
            onSubmitEditing={() => best && words.length > 0 && onPick(best.value)}
          />
        </View>
      )}
      <View role="radiogroup" aria-label={label} {...arrowFocus}>
        {matches.slice(0, MOST_SHOWN).map(({ value: choice, ...option }) => (
          <OptionRow
            key={String(choice)}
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
