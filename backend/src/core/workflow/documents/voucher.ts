import { boardNames } from "@staydesk/domain/catalog/schemas";
import { nightCount } from "@staydesk/domain/catalog/stay";
import type { Reservation } from "@staydesk/domain/reservations/schemas";
import type { Column } from "#infrastructure/pdf/paper";
import type { Context } from "../../context";
import { bookedReservation } from "../../reservations/detail";
import { agentContact, labelled, letterhead } from "./letterhead";
import { counted, dayText, instantText, partyText, placeText, starsText } from "./wording";

const ARRIVAL_ADVICE =
  "Show this voucher and a photo ID at check-in. Extras not listed here are paid at the hotel.";

function roomRow({ guests }: Reservation, roomIndex: number): Column[] {
  const inRoom = guests.filter((guest) => guest.roomIndex === roomIndex);
  return [
    { lines: [["body", `Room ${roomIndex + 1}`]] },
    { share: 7, lines: inRoom.map((guest) => [guest.isLead ? "strong" : "body", guest.fullName]) },
  ];
}

export async function voucher(context: Context, id: string) {
  const stay = await bookedReservation(context, id);
  const { hotel, number } = stay;
  const owner = await context.scope
    .select("users")
    .select(["fullName", "email", "phone"])
    .where("id", "=", stay.ownerId)
    .where("status", "=", "active")
    .executeTakeFirst();

  const paper = letterhead(context, "Hotel voucher", `Voucher ${number}`)
    .row({
      lines: [
        ["stars", starsText(hotel.stars)],
        ["title", hotel.name],
        ["body", hotel.address],
        ["body", placeText(hotel)],
      ],
    })
    .space(18)
    .panel("accent", [
      {
        lines: [
          ["label", "BOOKING NUMBER"],
          ["figure", number],
        ],
      },
      { ...labelled("Lead guest", stay.leadGuest), share: 2.1 },
    ])
    .space(8)
    .panel(
      "plain",
      [
        labelled("Check-in", dayText(stay.checkIn)),
        labelled("Check-out", dayText(stay.checkOut)),
        labelled("Stay", counted(nightCount(stay), "night")),
      ],
      [
        labelled("Room type", stay.roomType),
        labelled("Board", boardNames[stay.board]),
        labelled("Rooms", partyText(stay)),
      ]
    )
    .space(22)
    .row({ lines: [["heading", "Guests"]] })
    .rule(7);
  for (let room = 0; room < stay.rooms; room++) paper.row(...roomRow(stay, room)).rule(7);
  paper.space(14).row(agentContact(owner ?? context.user), {
    lines: [
      ["label", "ON ARRIVAL"],
      ["muted", ARRIVAL_ADVICE],
    ],
  });

  const content = await paper.finish(`Booking ${number} · Issued ${instantText(context.now)}`);
  return { fileName: `voucher-${number}.pdf`, content };
}
