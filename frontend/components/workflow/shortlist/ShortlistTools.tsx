import { editShortlist } from "@staydesk/domain/workflow/endpoints";
import { MAX_OPTIONS, optionState, type Shortlist } from "@staydesk/domain/workflow/shortlist";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Row } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import { showToast } from "@/components/common/Toast";
import { ActionError } from "@/components/connection/ActionError";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { openScreen } from "@/navigation/navigate";
import { MarkupDialog } from "./MarkupDialog";

/** What acts on the whole shortlist: its markup, more offers, and prices that have moved. */
export function ShortlistTools({ shortlist }: { shortlist: Shortlist }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [editingMarkup, setEditingMarkup] = useState(false);
  const repricing = useMutation(editShortlist);
  const { request, options, markup, version } = shortlist;
  const changed = options.filter((option) => optionState(option) === "changed").length;

  async function reprice() {
    const body = { version, reprice: true };
    const outcome = await repricing.run({ params: { id: request.id }, body });
    if (outcome.ok) showToast(t("workflow.shortlist.repriced"));
  }

  return (
    <>
      <Row wrap>
        <Button
          size="sm"
          icon="create-outline"
          label={t("workflow.markup.current", { percent: markup })}
          disabled={!online}
          onPress={() => setEditingMarkup(true)}
        />
        {options.length < MAX_OPTIONS && (
          <Button
            size="sm"
            icon="search-outline"
            label={t("workflow.findHotels")}
            onPress={() => openScreen("Search", { requestId: request.id })}
          />
        )}
      </Row>
      {changed > 0 && (
        <Notice
          tone="warning"
          title={t("workflow.shortlist.changed", { count: changed })}
          message={t("workflow.shortlist.changedHelp")}
          action={{
            label: t("workflow.shortlist.reprice"),
            busy: repricing.busy,
            disabled: !online,
            onPress: reprice,
          }}
        />
      )}
      <ActionError error={repricing.error} onRetry={reprice} />
      {editingMarkup && (
        <MarkupDialog shortlist={shortlist} onClose={() => setEditingMarkup(false)} />
      )}
    </>
  );
}
