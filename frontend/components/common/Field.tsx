import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { translateMessage } from "@/i18n/i18n";
import { Column, Row } from "./Flex";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  optional?: boolean;
  hint?: string;
  /** A sentence from the domain's schemas or the server; it is translated here. */
  error?: string;
}

interface FrameProps extends FieldProps {
  /** The id that the control points at with `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error beneath. */
export function Field({ label, optional, hint, error, noteId, children }: FrameProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row gap="xs" aria-hidden>
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t("common.optional")}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <FieldError id={noteId} message={error} />
      ) : (
        !!hint && (
          <Text id={noteId} variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function FieldError({ id, message }: { id?: string; message: string }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size="sm" tone="danger" />
      <Text id={id} role="alert" aria-live="polite" variant="caption" tone="danger">
        {translateMessage(message)}
      </Text>
    </Row>
  );
}
