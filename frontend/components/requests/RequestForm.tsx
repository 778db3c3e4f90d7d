import { zodResolver } from "@hookform/resolvers/zod";
import { requestFieldsSchema, type RequestFields } from "@staydesk/domain/requests/inputs";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import type { ApiError } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { ActionError } from "@/components/connection/ActionError";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { LeaveGuard } from "@/components/layout/LeaveGuard";
import { Screen } from "@/components/layout/Screen";
import { useIsWide } from "@/hooks/useIsWide";
import { useOnline } from "@/hooks/useOnline";
import { width } from "@/theme/tokens";
import { showFieldErrors } from "@/utils/showFieldErrors";
import { RequestConflict } from "./RequestConflict";
import { RequestHandlingCard } from "./RequestHandlingCard";
import { RequestWordingCard } from "./RequestWordingCard";
import { requestByline } from "./wording";

interface RequestFormProps {
  /** When these change, as after a colleague's save, what the user has typed is kept. */
  values: RequestFields;
  existing?: CrmRequest;
  /** Gives the reason if it failed. */
  onSave: (fields: RequestFields) => Promise<ApiError | undefined>;
}

export function RequestForm({ values, existing, onSave }: RequestFormProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const desk = useIsWide(width.desk);
  const scroller = useRef<ScrollView>(null);
  const [failure, setFailure] = useState<ApiError>();
  const form = useForm({
    resolver: zodResolver(requestFieldsSchema),
    mode: "onChange",
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isSubmitting } = form.formState;

  const submit = () =>
    form.handleSubmit(async (fields) => {
      setFailure(undefined);
      const error = await onSave(fields);
      if (!error || showFieldErrors(form, error)) return;
      setFailure(error);
      scroller.current?.scrollTo({ y: 0 });
    })();

  const Cards = desk ? Row : Column;
  return (
    <Screen
      width="form"
      title={t(existing ? "requests.form.edit" : "requests.new")}
      subtitle={existing && requestByline(existing)}
      scrollRef={scroller}
      footer={
        <>
          <OfflineHint />
          <Button
            weight="filled"
            label={t(existing ? "common.save" : "requests.form.create")}
            busy={isSubmitting}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <LeaveGuard when={Object.keys(dirtyFields).length > 0} />
      {existing && failure?.code === "version_conflict" ? (
        <RequestConflict saved={existing} control={form.control} />
      ) : (
        <ActionError error={failure} onRetry={submit} />
      )}
      <Cards gap="lg" align="stretch">
        <Column fill={desk}>
          <RequestWordingCard form={form} autoFocus={!existing || desk} onSubmit={submit} />
        </Column>
        <Column fill={desk}>
          <RequestHandlingCard control={form.control} existing={existing} />
        </Column>
      </Cards>
    </Screen>
  );
}
