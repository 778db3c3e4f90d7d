import { zodResolver } from "@hookform/resolvers/zod";
import { amount, visibility } from "@staydesk/domain/common/fields";
import { guestName, guestSchema, inRoomOrder } from "@staydesk/domain/reservations/guests";
import { clientReference, reservationNotes } from "@staydesk/domain/reservations/inputs";
import { z } from "zod";

const orBlank = (schema: z.ZodType<string, string>) =>
  z.string().trim().pipe(z.literal("").or(schema));

/** A further guest whose name stays blank is left out, rather than refused. */
const guestRow = z.discriminatedUnion("isLead", [
  guestSchema.extend({ isLead: z.literal(true) }),
  guestSchema.extend({ isLead: z.literal(false), fullName: orBlank(guestName) }),
]);

/** Many phones' decimal keypads have a comma and no point. */
export const typedAmount = z
  .string()
  .trim()
  .transform((text) => text.replace(/,(?=\d{1,2}$)/, "."))
  .pipe(amount);

const formSchema = z.object({
  guests: z
    .array(guestSchema.extend({ fullName: z.string() }).pipe(guestRow))
    .transform((rows) => inRoomOrder(rows.filter(({ fullName }) => fullName !== ""))),
  clientReference,
  notes: reservationNotes,
  visibility,
  sellingPrice: typedAmount.optional(),
});

/** What New Reservation and Amend both ask for. */
export type ReservationForm = z.output<typeof formSchema>;

export const formOptions = { resolver: zodResolver(formSchema), mode: "onChange" } as const;

export const blankForm = (rooms: number, firstGuest = ""): ReservationForm => ({
  guests: Array.from({ length: rooms }, (_, roomIndex) => ({
    roomIndex,
    fullName: roomIndex === 0 ? firstGuest : "",
    isLead: true,
  })),
  clientReference: "",
  notes: "",
  visibility: "company",
});
