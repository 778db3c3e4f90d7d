export const workflowActivities = {
  "request.shortlisted": "Added an offer to a shortlist",
  "request.unshortlisted": "Took an offer off a shortlist",
  "request.repriced": "Changed a shortlist's prices",
} as const;
