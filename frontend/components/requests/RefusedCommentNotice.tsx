import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { openScreen } from "@/navigation/navigate";
import { useCommentQueueStore } from "@/stores/commentQueue";

/** A comment can be refused long after its request was left, or can no longer be listed. */
export function RefusedCommentNotice() {
  const { t } = useTranslation();
  const refused = useCommentQueueStore(({ comments }) => comments.find(({ refusal }) => refusal));
  if (!refused) return null;
  return (
    <Notice
      tone="danger"
      title={t("requests.comment.oneRefused")}
      action={{
        label: t("requests.comment.view"),
        onPress: () => openScreen("Request", { id: refused.requestId }),
      }}
    />
  );
}
