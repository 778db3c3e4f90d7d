import type { ActivityAction } from "@staydesk/domain/activity";
import * as endpoints from "@staydesk/domain/requests/endpoints";
import { requestLabel } from "@staydesk/domain/requests/rules";
import type { CrmRequest } from "@staydesk/domain/requests/schemas";
import type { Context } from "#core/context";
import { Unchanged } from "#core/records/activity";
import { earlierClients } from "#core/requests/clients";
import { postComment } from "#core/requests/comments";
import { logRequest } from "#core/requests/create";
import { changedRequestDetail, requestDetail } from "#core/requests/detail";
import { edit } from "#core/requests/edit";
import { link, unlink } from "#core/requests/links";
import { requestPage } from "#core/requests/list";
import { requestOverview } from "#core/requests/overview";
import { queueCounts } from "#core/requests/tallies";
import type { Routes } from "./http/routes";

const asMember = (activity: ActivityAction) =>
  ({
    policy: "member",
    activity,
    detail: ({ number }: CrmRequest) => requestLabel(number),
  }) as const;

async function replyAfter(change: Promise<boolean>, context: Context, id: string) {
  const changed = await change;
  const request = await changedRequestDetail(context, id);
  return changed ? request : new Unchanged(request);
}

export function requestRoutes(routes: Routes) {
  routes.read(endpoints.listRequests, "member", (context, { query }) =>
    requestPage(context, query)
  );
  routes.read(endpoints.getQueueCounts, "member", queueCounts);
  routes.read(endpoints.getRequestOverview, "admin", requestOverview);
  routes.read(endpoints.suggestClients, "member", async (context, { query }) => ({
    items: await earlierClients(context, query.q),
  }));
  routes.read(endpoints.getRequest, "member", (context, { params }) =>
    requestDetail(context, params.id)
  );

  routes.change(endpoints.createRequest, asMember("request.created"), async (context, { body }) =>
    requestDetail(context, await logRequest(context, body))
  );
  routes.change(endpoints.editRequest, asMember("request.changed"), (context, { params, body }) =>
    replyAfter(edit(context, params.id, body), context, params.id)
  );
  routes.change(
    endpoints.addComment,
    { policy: "member", activity: "request.commented" },
    (context, { params, body }) => postComment(context, params.id, body)
  );
  routes.change(
    endpoints.linkReservation,
    asMember("request.linked"),
    (context, { params, body }) =>
      replyAfter(link(context, params.id, body.reservationId), context, params.id)
  );
  routes.change(endpoints.unlinkReservation, asMember("request.unlinked"), (context, { params }) =>
    replyAfter(unlink(context, params.id, params.reservationId), context, params.id)
  );
}
