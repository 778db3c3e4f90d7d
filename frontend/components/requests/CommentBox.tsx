import { commentBody } from "@staydesk/domain/requests/inputs";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput, TextInputKeyPressEvent } from "react-native";
import { Button } from "@/components/common/Button";
import { FieldError } from "@/components/common/Field";
import { Column, Row } from "@/components/common/Flex";
import { Input } from "@/components/common/Input";
import { useShortcuts } from "@/hooks/useShortcuts";
import { queueComment } from "@/stores/commentDelivery";
import { setDraft, useCommentDraftsStore } from "@/stores/commentDrafts";
import { styles } from "./CommentBox.styles";
import { isSubmitChord } from "./submitChord";

interface CommentBoxProps {
  requestId: string;
  onSent: () => void;
}

export function CommentBox({ requestId, onSent }: CommentBoxProps) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const draft = useCommentDraftsStore((drafts) => drafts[requestId] ?? "");
  const { data: body, error } = commentBody.safeParse(draft);
  const fault = draft.trim() ? error?.issues[0]?.message : undefined;
  useShortcuts([
    { keys: ["c"], label: t("requests.keys.comment"), run: () => input.current?.focus() },
  ]);

  async function send() {
    if (!body) return;
    const queueing = queueComment(requestId, body);
    setDraft(requestId, "");
    await queueing;
    onSent();
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const sends = isSubmitChord(event);
    if (sends) void send();
    // Leaving the box gives the keys back to the queue.
    if (sends || event.nativeEvent.key === "Escape") input.current?.blur();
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
            onChangeText={(text) => setDraft(requestId, text)}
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
