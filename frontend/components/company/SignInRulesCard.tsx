import { changeSecurity, getSecurity } from "@staydesk/domain/accounts/companyEndpoints";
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

export function SignInRulesCard() {
  const { t } = useTranslation();
  const online = useOnline();
  const security = useQuery(getSecurity, {});
  const { run, busy, error } = useMutation(changeSecurity);

  return (
    <Card title={t("accounts.company.signIn")}>
      <QueryView query={security} skeleton={<Skeleton />}>
        {({ requireTwoStep, provider }) => (
          <>
            <Switch
              label={t("accounts.company.requireTwoStep")}
              hint={t("accounts.company.requireHint")}
              value={requireTwoStep}
              disabled={busy || !online}
              onChange={(required) => void run({ body: { requireTwoStep: required } })}
            />
            <ActionError error={error} />
            <Divider />
            <DetailRow stacked label={t("accounts.company.provider")}>
              {provider
                ? `${provider.issuer}\n${provider.domains.join(", ")}`
                : t("accounts.company.noProvider")}
            </DetailRow>
          </>
        )}
      </QueryView>
    </Card>
  );
}
