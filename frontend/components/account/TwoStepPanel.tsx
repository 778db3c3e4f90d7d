import { getMySecurity } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useState } from "react";
import { QueryView } from "@/components/connection/QueryView";
import { useQuery } from "@/hooks/useQuery";
import { RecoveryCodes } from "./RecoveryCodes";
import { TwoStepSettings } from "./TwoStepSettings";
import { TwoStepSetup } from "./TwoStepSetup";

/** Two-step sign-in's set-up or its settings, and new recovery codes until they are saved. */
export function TwoStepPanel({ onCodesSaved }: { onCodesSaved?: () => void }) {
  const security = useQuery(getMySecurity, {});
  const [codes, setCodes] = useState<string[]>();

  function putCodesAway() {
    setCodes(undefined);
    onCodesSaved?.();
  }

  if (codes) return <RecoveryCodes codes={codes} onSaved={putCodesAway} />;
  return (
    <QueryView query={security}>
      {(mine) =>
        mine.twoStep ? (
          <TwoStepSettings security={mine} onNewCodes={setCodes} />
        ) : (
          <TwoStepSetup hasPassword={mine.hasPassword} onTurnedOn={setCodes} />
        )
      }
    </QueryView>
  );
}
