import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { Column, Row } from "@/components/common/Flex";
import { Pill } from "@/components/common/Pill";
import { Text } from "@/components/common/Text";
import { useShortcuts } from "@/hooks/useShortcuts";
import { openScreen } from "@/navigation/navigate";
import { activeShortcuts, passKeyOn, type Shortcut } from "@/services/shortcuts";

const destinations = [
  { key: "s", screen: "Search" },
  { key: "r", screen: "Reservations" },
  { key: "q", screen: "Requests" },
  { key: "c", screen: "Company" },
] as const;

const keyCaps: Partial<Record<string, string>> = { ArrowDown: "↓", ArrowUp: "↑" };

function goToSearchField() {
  passKeyOn("/");
  openScreen("Search");
}

/** The keys that work on every screen, and the list that `?` opens. */
export function AppShortcuts() {
  const { t } = useTranslation();
  const [listed, setListed] = useState<Omit<Shortcut, "run">[]>();

  const list = () =>
    setListed([
      ...activeShortcuts(),
      { keys: ["Enter"], label: t("common.shortcuts.submit") },
      { keys: ["Esc"], label: t("common.shortcuts.close") },
    ]);

  useShortcuts(
    [
      { keys: ["/"], label: t("common.shortcuts.search"), run: goToSearchField },
      ...destinations.map<Shortcut>(({ key, screen }) => ({
        keys: ["g", key],
        label: t("common.shortcuts.goTo", { tab: t(`common.tabs.${screen}Tab`) }),
        run: () => openScreen(screen, {}),
      })),
      { keys: ["?"], label: t("common.shortcuts.help"), run: list },
    ],
    "app"
  );

  if (!listed) return null;
  return (
    <Dialog title={t("common.shortcuts.title")} onClose={() => setListed(undefined)}>
      <Column gap="sm">
        {listed.map(({ keys, label }) => (
          <Row key={keys.join()} justify="space-between">
            <Text>{label}</Text>
            <Row gap="xs">
              {keys.map((key, index) => (
                <Pill key={index} label={keyCaps[key] ?? key} />
              ))}
            </Row>
          </Row>
        ))}
      </Column>
    </Dialog>
  );
}
