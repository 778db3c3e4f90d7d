import { getMySecurity } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/common/Notice";
import { QueryView } from "@/components/connection/QueryView";
import { useMe } from "@/hooks/useMe";
import { useQuery } from "@/hooks/useQuery";
import { RecoveryCodes } from "./RecoveryCodes";
import { TwoStepSettings } from "./TwoStepSettings";
import { TwoStepSetup } from "./TwoStepSetup";

interface TwoStepPanelProps {
  /** Leads on, where the panel stands between the user and the app. */
  onDone?: () => void;
}

/** Two-step sign-in's set-up or its settings, and new recovery codes until they are saved. */
export function TwoStepPanel({ onDone }: TwoStepPanelProps) {
  const { t } = useTranslation();
  const { twoStepDue } = useMe();
  const security = useQuery(getMySecurity, {});
  const [codes, setCodes] = useState<string[]>();

  if (codes) return <RecoveryCodes codes={codes} onSaved={onDone ?? (() => setCodes(undefined))} />;
  return (
    <>
      <QueryView query={security}>
        {(mine) =>
          mine.twoStep ? (
            <TwoStepSettings security={mine} onNewCodes={setCodes} />
          ) : (
            <TwoStepSetup hasPassword={mine.hasPassword} onTurnedOn={setCodes} />
          )
        }
      </QueryView>
      {onDone && !twoStepDue && (
        <Notice
          message={t(`accounts.twoStep.${security.data?.twoStep ? "codesUnseen" : "notDue"}`)}
          action={{ label: t("accounts.twoStep.carryOn"), onPress: onDone }}
        />
      )}
    </>
  );
}
