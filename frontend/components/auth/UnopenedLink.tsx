import type { LinkKind } from "@staydesk/domain/accounts/linkEndpoints";
import { useTranslation } from "react-i18next";
import { isDefinite, type ApiError } from "@/api/errors";
import type { ButtonProps } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import { FormError } from "./FormError";

interface UnopenedLinkProps {
  kind: LinkKind;
  error: ApiError | undefined;
  onRetry: () => void;
  /** What to do instead, if the link is dead. */
  instead: ButtonProps;
}

/** A link that is being checked, could not be checked, or is dead. */
export function UnopenedLink({ kind, error, onRetry, instead }: UnopenedLinkProps) {
  const { t } = useTranslation();
  if (!error) return <SkeletonRows count={2} />;
  if (!isDefinite(error)) return <FormError error={error} onRetry={onRetry} />;
  return (
    <Card>
      <EmptyState
        icon="time-outline"
        tone="warning"
        title={t(`accounts.deadLink.${kind}.title`)}
        message={t(`accounts.deadLink.${kind}.message`)}
        action={instead}
      />
    </Card>
  );
}
