import { useEffect, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { create } from "zustand";
import { ErrorState } from "@/components/common/ErrorState";
import { Column } from "@/components/common/Flex";
import { useTheme } from "@/theme/useTheme";

const useScript = create<{ Home?: ComponentType; failed?: boolean }>(() => ({}));

// One script for all four tabs: Metro puts whatever two scripts share into the first page's.
const load = () =>
  import("./Home").then(
    ({ Home }) => useScript.setState({ Home }),
    () => useScript.setState({ failed: true })
  );

/** Not `React.lazy`, which cannot try again after a failure. */
export function LazyHome() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { Home, failed } = useScript();
  useEffect(() => void load(), []);
  if (Home) return <Home />;
  return (
    <Column fill justify="center" role="main">
      {failed ? (
        <ErrorState onRetry={load} />
      ) : (
        <ActivityIndicator
          aria-label={t("common.loading")}
          size="large"
          color={tones.accent.mark}
        />
      )}
    </Column>
  );
}
