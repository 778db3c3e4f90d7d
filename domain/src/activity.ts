import { accountActivities } from "./accounts/activities";
import { requestActivities } from "./requests/activities";
import { reservationActivities } from "./reservations/activities";
import { workflowActivities } from "./workflow/activities";

/** Everything that the activity trail can say. The part before the dot is the kind of subject. */
export const activities = {
  ...accountActivities,
  ...reservationActivities,
  ...requestActivities,
  ...workflowActivities,
};

export type ActivityAction = keyof typeof activities;
