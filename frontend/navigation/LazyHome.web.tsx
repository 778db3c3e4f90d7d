import { useEffect, type ComponentType } from "react";
import { create } from "zustand";
import { ErrorState } from "@/components/common/ErrorState";

const useScript = create<{ Home?: ComponentType; failed?: boolean }>(() => ({}));

// One script for all four tabs: Metro puts whatever two scripts share into the first page's.
const load = () =>
  import("./Home").then(
    ({ Home }) => useScript.setState({ Home }),
    () => useScript.setState({ failed: true })
  );

/** Not `React.lazy`, which cannot try again after a failure. */
export function LazyHome() {
  const { Home, failed } = useScript();
  useEffect(() => void load(), []);
  if (Home) return <Home />;
  return failed && <ErrorState onRetry={load} />;
}
