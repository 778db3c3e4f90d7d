import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { useIsWide } from "@/hooks/useIsWide";
import { width } from "@/theme/tokens";
import { SearchButton, SearchForm } from "./SearchForm";
import { styles } from "./SearchForm.styles";
import type { SearchFormState } from "./useSearchForm";

/** The form on a card. When narrow it has no button: the screen pins that above the keyboard. */
export function SearchCard({ form, onCancel }: { form: SearchFormState; onCancel?: () => void }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const desk = useIsWide(width.desk);
  return (
    <Card style={styles.raised}>
      <SearchForm form={form} spread={desk} />
      {wide && (
        <Row gap="md" justify="flex-end" style={styles.buttons}>
          {onCancel && <Button size="lg" label={t("common.cancel")} onPress={onCancel} />}
          <SearchButton form={form} />
        </Row>
      )}
    </Card>
  );
}
