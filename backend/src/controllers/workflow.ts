import type { ActivityAction } from "@staydesk/domain/activity";
import { requestLabel } from "@staydesk/domain/requests/rules";
import * as endpoints from "@staydesk/domain/workflow/endpoints";
import type { Shortlist } from "@staydesk/domain/workflow/shortlist";
import { attentionCounts } from "#core/reservations/attention";
import { addOption, editShortlist, removeOption } from "#core/workflow/changeShortlist";
import { calendarFile } from "#core/workflow/documents/calendarFile";
import { quote } from "#core/workflow/documents/quote";
import { voucher } from "#core/workflow/documents/voucher";
import { listExport } from "#core/workflow/listExport";
import { checkedShortlist } from "#core/workflow/shortlist";
import { statementFor } from "#core/workflow/statement";
import { statementExport } from "#core/workflow/statementExport";
import type { Routes } from "./http/routes";

const asMember = (activity: ActivityAction) =>
  ({
    policy: "member",
    activity,
    detail: ({ request }: Shortlist) => requestLabel(request.number),
  }) as const;

export function workflowRoutes(routes: Routes) {
  routes.read(endpoints.getShortlist, "member", (context, { params }) =>
    checkedShortlist(context, params.id)
  );
  routes.change(endpoints.addOption, asMember("request.shortlisted"), (context, { params, body }) =>
    addOption(context, params.id, body)
  );
  routes.change(endpoints.removeOption, asMember("request.unshortlisted"), (context, { params }) =>
    removeOption(context, params.id, params.optionId)
  );
  routes.change(
    endpoints.editShortlist,
    asMember("request.repriced"),
    (context, { params, body }) => editShortlist(context, params.id, body)
  );

  routes.read(endpoints.getQuote, "member", (context, { params }) => quote(context, params.id));
  routes.read(endpoints.getVoucher, "member", (context, { params }) => voucher(context, params.id));
  routes.read(endpoints.getCalendarFile, "member", (context, { params }) =>
    calendarFile(context, params.id)
  );

  routes.read(endpoints.getAttentionCounts, "member", (context, { query }) =>
    attentionCounts(context, query.scope)
  );
  routes.read(endpoints.exportReservations, "member", (context, { query }) =>
    listExport(context, query)
  );
  routes.read(endpoints.getStatement, "member", (context, { params }) =>
    statementFor(context, params.month)
  );
  routes.read(endpoints.exportStatement, "member", (context, { params }) =>
    statementExport(context, params.month)
  );
}
