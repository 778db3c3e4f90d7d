import type { User } from "@staydesk/domain/accounts/schemas";
import { Paper, type Column } from "#infrastructure/pdf/paper";
import type { Context } from "../../context";

/** Documents go out under the agency's name, never the platform's. */
export function letterhead({ company, now }: Context, kind: string, title: string): Paper {
  const address = company.billingAddress.trim().replace(/,?\s*\n\s*/g, ", ");
  return new Paper({ Title: title, Author: company.legalName, CreationDate: new Date(now) })
    .row(
      {
        share: 2,
        lines: [
          ["heading", company.legalName],
          ["muted", address],
        ],
      },
      { align: "right", lines: [["figure", kind]] }
    )
    .rule(18);
}

export const labelled = (label: string, value: string, note = ""): Column => ({
  lines: [
    ["label", label.toUpperCase()],
    ["strong", value],
    ["muted", note],
  ],
});

export const agentContact = (agent: Pick<User, "fullName" | "email" | "phone">) =>
  labelled("Your travel agent", agent.fullName, [agent.email, agent.phone ?? ""].join("\n").trim());
