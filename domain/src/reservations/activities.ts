export const reservationActivities = {
  "reservation.created": "Made a reservation",
  "reservation.held": "Placed a hold",
  "reservation.changed": "Changed a reservation",
  "reservation.cancelled": "Cancelled a reservation",
  "reservation.hold_confirmed": "Confirmed a hold",
  "reservation.rebooked": "Rebooked a reservation",
  "reservation.no_show": "Changed a no-show note",
} as const;
