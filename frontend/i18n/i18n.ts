import { refusals, type RefusalCode } from "@staydesk/domain/refusal";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { accounts } from "./en/accounts";
import { common } from "./en/common";
import { connection } from "./en/connection";
import { requests } from "./en/requests";
import { reservations } from "./en/reservations";
import { search } from "./en/search";
import { workflow } from "./en/workflow";

/** English needs no entries: the domain's sentences are both the keys and the texts. */
const messages: Record<string, string> = {};

const en = {
  translation: { accounts, common, connection, requests, reservations, search, workflow },
  messages,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

/** What every row of a long list repeats calls `i18n.t`, since each `useTranslation` copies this. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates a sentence written in the domain: a field's fault, a refusal or a board's name. */
export const translateMessage = (message: string): string =>
  i18n.t(message, { ns: "messages", keySeparator: false, nsSeparator: false });

export const refusalText = (code: RefusalCode): string => translateMessage(refusals[code].message);
