import { cancelsFree } from "@staydesk/domain/catalog/pricing";
import { boardNames } from "@staydesk/domain/catalog/schemas";
import { nightCount } from "@staydesk/domain/catalog/stay";
import { dayIn, type Instant } from "@staydesk/domain/common/dates";
import { formatMoney } from "@staydesk/domain/common/money";
import { Refusal } from "@staydesk/domain/refusal";
import type { Option } from "@staydesk/domain/workflow/shortlist";
import type { Column } from "#infrastructure/pdf/paper";
import type { Context } from "../../context";
import { checkedShortlist } from "../shortlist";
import { agentContact, labelled, letterhead } from "./letterhead";
import { counted, dayText, instantText, partyText, placeText, starsText } from "./wording";

const SMALL_PRINT =
  "Each price is for the whole stay and all its rooms. Prices and availability can change " +
  "until a reservation is confirmed. Cancellation dates go by the hotel's local time.";

function cancellationTerms({ current, hotel }: Option, now: Instant): Column {
  const until = current?.freeCancelUntil;
  return until && cancelsFree(current, dayIn(hotel.timezone, now))
    ? labelled("Cancellation", `Free until ${dayText(until)}`, "Then the full price is due")
    : labelled("Cancellation", "Non-refundable");
}

function optionRows(option: Option, position: number, now: Instant): Column[][] {
  const { hotel, checkIn, checkOut } = option;
  const boardAndParty = `${boardNames[option.board]} · ${partyText(option)}`;
  return [
    [
      {
        share: 2,
        lines: [
          ["label", `OPTION ${position}`],
          ["heading", hotel.name],
          ["muted", `${starsText(hotel.stars)} · ${hotel.address}, ${placeText(hotel)}`],
        ],
      },
      {
        align: "right",
        lines: [
          ["label", `TOTAL FOR ${counted(nightCount(option), "night").toUpperCase()}`],
          ["figure", formatMoney(option.sellingPrice, option.currency)],
        ],
      },
    ],
    [
      { ...labelled("Dates", dayText(checkIn), `to ${dayText(checkOut)}`), share: 2 },
      { ...labelled("Room", option.roomType, boardAndParty), share: 3.7 },
      { ...cancellationTerms(option, now), share: 2.9 },
    ],
  ];
}

/** The options that can still be booked, at their selling prices and on today's terms. */
export async function quote(context: Context, requestId: string) {
  const { user, now } = context;
  const { request, options } = await checkedShortlist(context, requestId);
  const { clientName, number } = request;
  if (!options.some((option) => option.current)) throw new Refusal("nothing_to_quote");

  const paper = letterhead(context, "Hotel quote", `Quote ${number}`)
    .row({
      lines: [
        ["label", "PREPARED FOR"],
        ["title", clientName],
        ["muted", `Priced on ${instantText(now)}`],
      ],
    })
    .space(10);
  // Options keep the numbers that the agent sees, so that "option 3" means one thing to both.
  for (const [index, option] of options.entries()) {
    if (option.current) paper.space(8).panel("plain", ...optionRows(option, index + 1, now));
  }
  paper.space(22).row(agentContact(user), {
    lines: [
      ["label", "GOOD TO KNOW"],
      ["muted", SMALL_PRINT],
    ],
  });

  const content = await paper.finish(`Quote ${number} · Priced on ${instantText(now)}`);
  return { fileName: `quote-${number}.pdf`, content };
}
