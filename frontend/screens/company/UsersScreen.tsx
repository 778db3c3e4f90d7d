import { userStatuses } from "@staydesk/domain/accounts/schemas";
import type { Colleague } from "@staydesk/domain/accounts/userEndpoints";
import { beginsWords, fold, foldedWords } from "@staydesk/domain/common/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton } from "@/components/auth/SubmitButton";
import { Chip, ChipRow } from "@/components/common/Chip";
import { EmptyState } from "@/components/common/EmptyState";
import { PagedList } from "@/components/common/PagedList";
import { SearchBox } from "@/components/common/SearchBox";
import type { TableColumn } from "@/components/common/Table";
import {
  ColleagueCard,
  ColleagueName,
  lastActiveOf,
  nameOf,
  StatusPill,
  twoStepOf,
} from "@/components/company/Colleague";
import { InviteDialog } from "@/components/company/InviteDialog";
import { QueryView } from "@/components/connection/QueryView";
import { Screen } from "@/components/layout/Screen";
import { useEveryUser } from "@/hooks/useEveryUser";
import { useMe } from "@/hooks/useMe";
import { openScreen, useParams, useSetParams } from "@/navigation/navigate";

/** By name, with those who have left at the end. */
const rankOf = (user: Colleague) => `${user.status === "deactivated" ? 1 : 0}${fold(nameOf(user))}`;

function matching(users: Colleague[], q: string) {
  const words = foldedWords(q);
  return users
    .filter(({ fullName, email }) => beginsWords(words, fold(`${fullName} ${email}`)))
    .sort((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1));
}

export function UsersScreen() {
  const { t } = useTranslation();
  const isAdmin = useMe().user.role === "admin";
  const { q = "", status } = useParams("Users");
  const setParams = useSetParams("Users");
  const users = useEveryUser();
  const [inviting, setInviting] = useState(false);
  const found = matching(users.items, q);
  const withStatus = (wanted?: string) => found.filter((it) => !wanted || it.status === wanted);

  const columns: TableColumn<Colleague>[] = [
    { title: t("accounts.users.name"), flex: 3, cell: (user) => <ColleagueName {...user} /> },
    { title: t("accounts.users.role"), cell: ({ role }) => t(`common.roles.${role}`) },
    { title: t("accounts.users.status"), flex: 1.6, cell: (user) => <StatusPill {...user} /> },
  ];
  const adminColumns: TableColumn<Colleague>[] = [
    {
      title: t("accounts.twoStep.title"),
      flex: 1.4,
      minor: true,
      cell: (user) => (user.status === "active" ? twoStepOf(user) : ""),
    },
    { title: t("accounts.users.lastActive"), flex: 1.2, minor: true, cell: lastActiveOf },
  ];
  const filters = (
    <>
      <SearchBox
        label={t("accounts.users.search")}
        value={q}
        onChange={(text) => setParams({ q: text || undefined })}
      />
      <ChipRow>
        {[undefined, ...userStatuses].map((value) => (
          <Chip
            key={value ?? "all"}
            role="radio"
            label={value ? t(`accounts.users.statuses.${value}`) : t("accounts.users.all")}
            count={users.data && withStatus(value).length}
            selected={value === status}
            onPress={() => setParams({ status: value })}
          />
        ))}
      </ChipRow>
    </>
  );
  const showAll = {
    label: t("accounts.users.showAll"),
    onPress: () => setParams({ q: undefined, status: undefined }),
  };
  const invite = (
    <SubmitButton
      size="sm"
      icon="person-add-outline"
      label={t("accounts.users.invite.action")}
      onPress={() => setInviting(true)}
    />
  );

  return (
    <Screen scroll={false} title={t("accounts.users.title")} actions={isAdmin && invite}>
      <PagedList
        label={t("accounts.users.title")}
        query={{ ...users, items: withStatus(status) }}
        header={filters}
        card={(user) => <ColleagueCard {...user} />}
        table={{ columns: isAdmin ? [...columns, ...adminColumns] : columns }}
        onPress={({ id }) => openScreen("User", { id })}
        empty={
          <QueryView query={users}>
            {() => (
              <EmptyState icon="people-outline" title={t("accounts.users.none")} action={showAll} />
            )}
          </QueryView>
        }
      />
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}
