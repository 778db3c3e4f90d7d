import { Component, type ReactNode } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { Column } from "@/components/common/Flex";
import { i18n } from "@/i18n/i18n";
import { isBrowser } from "@/services/platform";

/** Shows a way back in place of a blank screen. The error is not logged: it may quote a record. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  // A browser would reopen the screen that crashed, so it goes back to the first one.
  restart = () => (isBrowser ? location.assign("/") : this.setState({ crashed: false }));

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Column fill justify="center" role="main">
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title={i18n.t("connection.crash.title")}
          message={i18n.t("connection.crash.message")}
          action={{ label: i18n.t("connection.crash.restart"), onPress: this.restart }}
        />
      </Column>
    );
  }
}
