import { changeSecurity, getSecurity } from "@staydesk/domain/accounts/companyEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/common/Card";
import { DetailRow } from "@/components/common/DetailRow";
import { Skeleton } from "@/components/common/Skeleton";
import { Switch } from "@/components/common/Toggle";
import { ActionError } from "@/components/connection/ActionError";
import { QueryView } from "@/components/connection/QueryView";
import { useMutation } from "@/hooks/useMutation";
import { useOnline } from "@/hooks/useOnline";
import { useQuery } from "@/hooks/useQuery";
import { RequireTwoStepDialog } from "./RequireTwoStepDialog";

export function SignInRulesCard() {
  const { t } = useTranslation();
  const online = useOnline();
  const security = useQuery(getSecurity, {});
  const { run, busy, error } = useMutation(changeSecurity);
  const [asking, setAsking] = useState(false);

  return (
    <Card title={t("accounts.rules.title")}>
      <QueryView query={security} skeleton={<Skeleton />}>
        {({ requireTwoStep, provider }) => (
          <>
            <Switch
              label={t("accounts.rules.require")}
              hint={t("accounts.rules.hint")}
              value={requireTwoStep}
              disabled={busy || !online}
              onChange={(required) =>
                required ? setAsking(true) : void run({ body: { requireTwoStep: false } })
              }
            />
            <ActionError error={error} />
            <Divider />
            <DetailRow stacked label={t("accounts.rules.provider")}>
              {provider
                ? `${provider.issuer}\n${provider.domains.join(", ")}`
                : t("accounts.rules.noProvider")}
            </DetailRow>
          </>
        )}
      </QueryView>
      {asking && <RequireTwoStepDialog onClose={() => setAsking(false)} />}
    </Card>
  );
}
