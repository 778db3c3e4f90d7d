import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Column, Row } from "@/components/common/Flex";
import { Segmented } from "@/components/common/Segmented";
import { OfflineHint } from "@/components/connection/OfflineHint";
import { DestinationField } from "./DestinationField";
import { styles } from "./SearchForm.styles";
import { DateFields, PartyFields } from "./StayFields";
import { STAR_MINIMUMS, type SearchFormState } from "./useSearchForm";

interface SearchFormProps {
  form: SearchFormState;
  /** Two columns, for a desk. */
  spread?: boolean;
}

export function SearchForm({ form, spread }: SearchFormProps) {
  const { t } = useTranslation();
  const { values, change } = form;

  const destination = (
    <DestinationField
      text={values.destination}
      error={form.destinationError}
      suggesting={form.suggesting}
      onSuggestingEnd={() => change({})}
      onType={form.typeDestination}
      onPick={form.pickDestination}
      onSubmit={form.submit}
    />
  );
  const dates = <DateFields value={values} onChange={change} />;
  const party = <PartyFields value={values} onChange={change} />;
  const stars = (
    <Segmented
      field
      label={t("search.form.stars")}
      value={values.stars}
      onChange={(minimum) => change({ stars: minimum })}
      options={[
        { value: undefined, label: t("search.form.anyStars") },
        ...STAR_MINIMUMS.map((count) => ({
          value: count,
          label: t("search.form.starsAndUp", { count }),
        })),
      ]}
    />
  );

  if (!spread) {
    return (
      <Column gap="md" style={styles.raised}>
        <Column style={styles.raised}>{destination}</Column>
        {dates}
        {party}
        {stars}
      </Column>
    );
  }
  return (
    <Column gap="sm" style={styles.raised}>
      <Row gap="xxl" align="flex-start" style={styles.raised}>
        <Column fill>{destination}</Column>
        <Column fill>{dates}</Column>
      </Row>
      <Row gap="xxl" align="flex-end">
        <Column fill>{party}</Column>
        <Column fill>{stars}</Column>
      </Row>
    </Column>
  );
}

export function SearchButton({ form }: { form: SearchFormState }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineHint />
      <Button
        weight="filled"
        size="lg"
        icon="search"
        label={t("search.submit")}
        disabled={!form.canSubmit}
        onPress={form.submit}
        style={styles.submit}
      />
    </>
  );
}
