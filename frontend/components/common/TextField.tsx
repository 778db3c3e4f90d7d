import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { Field, type FieldProps } from "./Field";
import { useStyles } from "./Field.styles";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "invalid"> {
  /** A unit, such as % or EUR. */
  suffix?: string;
}

export function TextField(props: TextFieldProps) {
  const { label, optional, hint, error, suffix, secureTextEntry, ...rest } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);

  const trailing = secureTextEntry ? (
    <IconButton
      icon={revealed ? "eye-off-outline" : "eye-outline"}
      label={t(revealed ? "common.field.hidePassword" : "common.field.showPassword")}
      onPress={() => setRevealed(!revealed)}
      style={styles.inset}
    />
  ) : (
    suffix !== undefined && (
      <Text tone="muted" style={styles.suffix}>
        {suffix}
      </Text>
    )
  );

  return (
    <Field label={label} optional={optional} hint={hint} error={error} noteId={noteId}>
      <Input
        aria-label={label}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={!!error}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={trailing}
        {...rest}
      />
    </Field>
  );
}
