import type { Offer } from "@staydesk/domain/catalog/schemas";
import type { ExpectedTerms } from "@staydesk/domain/reservations/inputs";
import { useState } from "react";
import type { Outcome } from "./useAction";

export type PriceTerms = Pick<Offer, "total" | "freeCancelUntil">;

export interface PriceChange {
  before: PriceTerms;
  after: PriceTerms;
  /** Sends the same thing again, at the new terms. */
  accept: () => void;
  decline: () => void;
}

function newTermsIn(outcome: Outcome<unknown>): PriceTerms | undefined {
  if (outcome.ok || outcome.error.code !== "price_changed") return undefined;
  const { total, freeCancelUntil = null } = outcome.error.details;
  return total === undefined ? undefined : { total, freeCancelUntil };
}

/**
 * Commits only to terms that the user has agreed to: those first `shown`, or a change that they
 * accepted since. Data that reloads in the background never counts as agreement.
 */
export function usePriceCheck<Intent = void>(
  shown: PriceTerms,
  send: (expected: ExpectedTerms, intent: Intent) => Promise<Outcome<unknown>>
) {
  const [agreed, setAgreed] = useState(shown);
  const [refused, setRefused] = useState<{
    before: PriceTerms;
    after: PriceTerms;
    intent: Intent;
  }>();

  async function submitAt(terms: PriceTerms, intent: Intent) {
    setAgreed(terms);
    const expected = { expectedTotal: terms.total, expectedFreeCancelUntil: terms.freeCancelUntil };
    const after = newTermsIn(await send(expected, intent));
    setRefused(after && { before: terms, after, intent });
  }

  const change: PriceChange | undefined = refused && {
    before: refused.before,
    after: refused.after,
    accept: () => void submitAt(refused.after, refused.intent),
    decline: () => setRefused(undefined),
  };
  return { agreed, change, submit: (intent: Intent) => submitAt(agreed, intent) };
}
