import { randomUUID } from "node:crypto";
import { fold } from "@staydesk/domain/common/text";
import { getUnreadCount, listNotices, markNoticesRead } from "@staydesk/domain/notices/endpoints";
import { Refusal } from "@staydesk/domain/refusal";
import * as endpoints from "@staydesk/domain/requests/endpoints";
import { queueViews, urgencyOf, viewsOf } from "@staydesk/domain/requests/queue";
import {
  canLeave,
  closingTime,
  FIRST_REQUEST_NUMBER,
  isOverdue,
  requestLabel,
} from "@staydesk/domain/requests/rules";
import { matches } from "./catalog";
import { findRecord, moveTo, visibleTo } from "./reservations";
import { byId, pageOf } from "./world";

const now = () => new Date().toISOString();

/** A valid body for `createRequest`. */
export const sampleRequest = (changes) => ({
  clientName: "Acme Tools",
  clientContact: "travel@acme.test",
  subject: "Two rooms in Paris",
  ...changes,
});

const noticesOf = ({ world, user }) =>
  visibleTo(user, world.requests).flatMap(({ notices }) =>
    notices.filter(({ userId }) => userId === user.id)
  );

function notify(request, kind, user) {
  const { id: subjectId, assigneeId: userId, subject: title } = request;
  if (userId === user.id) return;
  const about = {
    subjectType: "request",
    subjectId,
    title,
    reference: requestLabel(request.number),
  };
  const cause = { kind, byName: user.fullName, detail: null, at: now() };
  request.notices.unshift({ id: randomUUID(), userId, unread: true, ...about, ...cause });
}

function viewOf({ world, user }, request) {
  const linked = world.reservations.filter(({ requests }) => byId(requests, request.id));
  const shown = visibleTo(user, linked);
  return {
    ...request,
    assigneeName: byId(world.users, request.assigneeId)?.fullName ?? null,
    overdue: isOverdue(request, now()),
    closesAt: closingTime(request),
    unread: request.notices.some(({ userId, unread }) => unread && userId === user.id),
    reservationId: shown.at(-1)?.id ?? null,
    reservations: linked.map((reservation) =>
      shown.includes(reservation)
        ? { ...reservation, hotelName: reservation.hotel.name }
        : { private: true }
    ),
  };
}

function setLinked(context, request, id, isLinked) {
  const reservation = findRecord(context.world.reservations, { ...context, params: { id } });
  const others = reservation.requests.filter((linked) => linked.id !== request.id);
  const main = viewOf(context, request).reservationId;
  reservation.requests = isLinked ? [...others, request] : others;
  if (request.version && viewOf(context, request).reservationId !== main) request.version++;
}

function create(context) {
  const { world, user, body } = context;
  const request = {
    ...body,
    id: randomUUID(),
    number: FIRST_REQUEST_NUMBER + world.requests.length,
    companyId: user.companyId,
    createdBy: user.id,
    createdAt: now(),
    resolvedAt: null,
    comments: [],
    events: [],
    notices: [],
  };
  if (body.reservationId) setLinked(context, request, body.reservationId, true);
  world.requests.unshift(moveTo(request, "open", user));
  notify(request, "assigned", user);
  return viewOf(context, request);
}

function edit(request, { user, body: { version, status, ...fields } }) {
  if (request.status === "closed" && !status) throw new Refusal("request_closed");
  if (!canLeave(user, request.status)) throw new Refusal("admin_required");
  Object.assign(request, fields, status === "resolved" && { resolvedAt: now() });
  if (status) moveTo(request, status, user);
  else request.version++;
  if (fields.assigneeId) notify(request, "assigned", user);
}

function comment(context) {
  const { world, user, body } = context;
  const request = findRecord(world.requests, context);
  if (!byId(request.comments, body.id)) {
    const author = { authorId: user.id, authorName: user.fullName };
    request.comments.push({ ...body, ...author, requestId: request.id, createdAt: now() });
    notify(request, "commented", user);
  }
  return byId(request.comments, body.id);
}

const inView = (context, view) =>
  visibleTo(context.user, context.world.requests)
    .map((request) => viewOf(context, request))
    .filter((request) => viewsOf(request).includes(view))
    .filter(({ assigneeId }) => view !== "mine" || assigneeId === context.user.id);

function list(context) {
  const { query } = context;
  const found = inView(context, query.view).filter(
    (r) =>
      ["status", "priority", "assigneeId"].every(
        (field) => (query[field] ?? r[field]) === r[field]
      ) &&
      fold(query.client ?? r.clientName) === fold(r.clientName) &&
      matches(query.q ?? "", `${r.number} ${r.clientName} ${r.clientContact} ${r.subject}`)
  );
  if (query.sort === "urgency") found.sort((a, b) => urgencyOf(a) - urgencyOf(b));
  return pageOf(found, query);
}

/** Runs `change` on the request that the call names, and replies with it. */
const onRequest = (change) => (context) => {
  const request = findRecord(context.world.requests, context);
  change?.(request, context);
  return viewOf(context, request);
};

export const requestHandlers = new Map()
  .set(endpoints.createRequest, create)
  .set(endpoints.listRequests, list)
  .set(endpoints.getRequest, onRequest())
  .set(endpoints.editRequest, onRequest(edit))
  .set(endpoints.addComment, comment)
  .set(
    endpoints.linkReservation,
    onRequest((request, context) => setLinked(context, request, context.body.reservationId, true))
  )
  .set(
    endpoints.unlinkReservation,
    onRequest((request, context) =>
      setLinked(context, request, context.params.reservationId, false)
    )
  )
  .set(endpoints.getQueueCounts, (context) =>
    Object.fromEntries(queueViews.map((view) => [view, inView(context, view).length]))
  )
  .set(endpoints.suggestClients, (context) => {
    const found = inView(context, "all").filter((r) => matches(context.query.q, r.clientName));
    return { items: [...new Map(found.map((r) => [fold(r.clientName), r])).values()] };
  })
  .set(listNotices, (context) => pageOf(noticesOf(context), context.query))
  .set(getUnreadCount, (context) => ({
    unread: noticesOf(context).filter(({ unread }) => unread).length,
  }))
  .set(markNoticesRead, (context) => {
    for (const notice of noticesOf(context)) {
      if ((context.body.subjectId ?? notice.subjectId) === notice.subjectId) notice.unread = false;
    }
  });
