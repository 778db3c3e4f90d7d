import { commentBody } from "@staydesk/domain/requests/inputs";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "@/components/common/Button";
import { FieldError } from "@/components/common/Field";
import { Column, Row } from "@/components/common/Flex";
import { Input } from "@/components/common/Input";
import { useCommentQueue } from "@/hooks/useCommentQueue";
import { useShortcuts } from "@/hooks/useShortcuts";
import { styles } from "./CommentBox.styles";

interface CommentBoxProps {
  requestId: string;
  draft: string;
  onDraft: (draft: string) => void;
  onSent: () => void;
}

/** Only a browser reports the modifier keys. */
type KeyPress = { key: string; ctrlKey?: boolean; metaKey?: boolean };

export function CommentBox({ requestId, draft, onDraft, onSent }: CommentBoxProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const queue = useCommentQueue(requestId);
  const { data: body, error } = commentBody.safeParse(draft);
  const fault = draft.trim() ? error?.issues[0]?.message : undefined;
  useShortcuts([
    { keys: ["c"], label: t("requests.keys.comment"), run: () => input.current?.focus() },
  ]);

  async function send() {
    if (!body) return;
    onDraft("");
    await queue.add(body);
    onSent();
  }

  function onKeyPress({ nativeEvent }: { nativeEvent: KeyPress }) {
    const { key, ctrlKey, metaKey } = nativeEvent;
    if (key === "Enter" && (ctrlKey || metaKey)) void send();
    if (key === "Escape") input.current?.blur();
  }

  return (
    <Column gap="xs" style={styles.box}>
      <Row align="flex-end">
        <Column fill>
          <Input
            ref={input}
            multiline
            numberOfLines={draft ? 3 : 1}
            aria-label={t("requests.comment.label")}
            placeholder={t("requests.comment.placeholder")}
            value={draft}
            invalid={!!fault}
            onChangeText={onDraft}
            onKeyPress={onKeyPress}
          />
        </Column>
        <Button
          weight="filled"
          label={t("requests.comment.send")}
          disabled={!body}
          onPress={send}
        />
      </Row>
      {!!fault && <FieldError message={fault} />}
    </Column>
  );
}
