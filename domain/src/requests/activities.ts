export const requestActivities = {
  "request.created": "Logged a request",
  "request.changed": "Changed a request",
  "request.commented": "Commented on a request",
  "request.linked": "Linked a reservation to a request",
  "request.unlinked": "Unlinked a reservation from a request",
} as const;
