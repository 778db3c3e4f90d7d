import { resultSorts, searchSchema } from "@staydesk/domain/catalog/endpoints";
import { board } from "@staydesk/domain/catalog/schemas";
import { stayQuery } from "@staydesk/domain/catalog/stay";
import { calendarDate, queryFlag } from "@staydesk/domain/common/fields";
import { queueSorts, queueViews } from "@staydesk/domain/requests/queue";
import { priorities, requestStatuses } from "@staydesk/domain/requests/rules";
import { attentionKinds } from "@staydesk/domain/reservations/inputs";
import { reservationStatuses } from "@staydesk/domain/reservations/rules";
import { month } from "@staydesk/domain/workflow/statement";
import { z } from "zod";

const text = z.string().optional();
const none = z.object({});
const record = z.object({ id: z.string() });
const secret = z.object({ token: text });

const forRequest = { requestId: text };
const offerFilters = { refundable: queryFlag.optional(), board: board.optional() };
const hotelStay = stayQuery.safeExtend({ hotelId: z.string(), ...forRequest });

export const tabs = ["SearchTab", "ReservationsTab", "RequestsTab", "CompanyTab"] as const;
export type Tab = (typeof tabs)[number];
export type StackName = Tab | "Auth";

export interface Route {
  path: string;
  /** Reads the params from a URL, where they arrive as text. */
  params: z.ZodType<object>;
  /** Where Back leads after a deep link, when that is not the stack's first screen. */
  parent?: string;
  /** Keeps the params after a `#`, which browsers never send to a server. */
  fragment?: boolean;
  /** Opens on top of whichever tab links to it, so that Back returns there. */
  roams?: boolean;
}

/** Every screen and its URL, by stack. A stack opens on its first screen. */
export const routes = {
  Auth: {
    SignIn: { path: "/sign-in", params: none },
    ForgotPassword: { path: "/forgot-password", params: z.object({ email: text }), fragment: true },
    SsoCallback: { path: "/sso", params: z.object({ code: text, state: text }) },
    AcceptInvite: { path: "/invite", params: secret, fragment: true },
    ResetPassword: { path: "/reset", params: secret, fragment: true },
  },
  SearchTab: {
    Search: { path: "/search", params: z.object(forRequest) },
    Results: {
      path: "/search/results",
      params: searchSchema.safeExtend({
        sort: z.enum(resultSorts).optional(),
        ...offerFilters,
        ...forRequest,
      }),
    },
    Compare: {
      path: "/search/hotels/:hotelId",
      roams: true,
      params: hotelStay.safeExtend(offerFilters),
    },
    NewReservation: {
      path: "/search/hotels/:hotelId/offers/:offerId",
      roams: true,
      params: hotelStay.safeExtend({
        offerId: z.string(),
        hold: queryFlag.optional(),
      }),
      parent: "Compare",
    },
  },
  ReservationsTab: {
    Reservations: {
      path: "/reservations",
      params: z.object({
        status: z.enum(reservationStatuses).optional(),
        from: calendarDate.optional(),
        to: calendarDate.optional(),
        scope: z.enum(["mine", "company"]).optional(),
        q: text,
        attention: z.enum(attentionKinds).optional(),
        sort: z.enum(["newest", "checkIn"]).optional(),
      }),
    },
    Statement: {
      path: "/reservations/statement",
      params: z.object({ month: month.optional(), currency: text }),
    },
    Reservation: { path: "/reservations/:id", roams: true, params: record },
    AmendReservation: {
      path: "/reservations/:id/amend",
      roams: true,
      params: record,
      parent: "Reservation",
    },
    Rebook: {
      path: "/reservations/:id/rebook",
      roams: true,
      params: record.extend({
        offerId: text,
        checkIn: calendarDate.optional(),
        checkOut: calendarDate.optional(),
      }),
      parent: "Reservation",
    },
  },
  RequestsTab: {
    Requests: {
      path: "/requests",
      params: z.object({
        view: z.enum(queueViews).optional(),
        status: z.enum(requestStatuses).optional(),
        priority: z.enum(priorities).optional(),
        assigneeId: text,
        q: text,
        sort: z.enum(queueSorts).optional(),
        selected: text,
      }),
    },
    NewRequest: { path: "/requests/new", roams: true, params: z.object({ reservationId: text }) },
    RequestOverview: { path: "/requests/overview", params: none },
    Notices: { path: "/requests/notices", params: none },
    Request: { path: "/requests/:id", roams: true, params: record },
    EditRequest: { path: "/requests/:id/edit", roams: true, params: record, parent: "Request" },
    Shortlist: { path: "/requests/:id/shortlist", roams: true, params: record, parent: "Request" },
  },
  CompanyTab: {
    Company: { path: "/company", params: none },
    CompanyProfile: { path: "/company/profile", params: none },
    Users: { path: "/company/users", params: z.object({ q: text, status: text }) },
    User: { path: "/company/users/:id", params: record, parent: "Users" },
    Account: { path: "/company/account", params: none },
    Password: { path: "/company/account/password", params: none, parent: "Account" },
    TwoStep: { path: "/company/account/two-step", params: none, parent: "Account" },
    Devices: { path: "/company/account/devices", params: none, parent: "Account" },
    Activity: {
      path: "/company/activity",
      params: z.object({
        userId: text,
        kind: text,
        from: calendarDate.optional(),
        to: calendarDate.optional(),
      }),
    },
  },
} as const satisfies Record<StackName, Record<string, Route>>;

type Routes = typeof routes;

export type ScreenOf<Stack extends StackName> = Stack extends unknown ? keyof Routes[Stack] : never;
export type ScreenName = ScreenOf<StackName>;

export type Params<Name extends ScreenName> = Name extends unknown
  ? z.output<Extract<Routes[StackName], Record<Name, Route>>[Name]["params"]>
  : never;
