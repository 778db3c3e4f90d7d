import { getMySecurity } from "@staydesk/domain/accounts/myAccountEndpoints";
import { useState } from "react";
import { QueryView } from "@/components/connection/QueryView";
import { useQuery } from "@/hooks/useQuery";
import { RecoveryCodes } from "./RecoveryCodes";
import { TwoStepSettings } from "./TwoStepSettings";
import { TwoStepSetup } from "./TwoStepSetup";

/** Two-step sign-in's set-up or its settings, and new recovery codes until they are saved. */
export function TwoStepPanel({ onShowCodes }: { onShowCodes?: (showing: boolean) => void }) {
  const security = useQuery(getMySecurity, {});
  const [codes, setCodes] = useState<string[]>();

  function showCodes(shown?: string[]) {
    setCodes(shown);
    onShowCodes?.(shown !== undefined);
  }

  if (codes) return <RecoveryCodes codes={codes} onSaved={() => showCodes(undefined)} />;
  return (
    <QueryView query={security}>
      {(mine) =>
        mine.twoStep ? (
          <TwoStepSettings security={mine} onNewCodes={showCodes} />
        ) : (
          <TwoStepSetup hasPassword={mine.hasPassword} onTurnedOn={showCodes} />
        )
      }
    </QueryView>
  );
}
