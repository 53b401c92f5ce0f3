export const classicRoutes = {
  title: "Classic routes",
  action: "Start from a classic route",
  hint: "A ready plan with rides, beds and sights",
  intro: "Pick a start date and get the whole plan. Every day of it is yours to change.",
  length: "Length",
  stops: "Stops",
  cost: "Estimated cost",
  costNote: "The estimate is per person, on a backpacker's budget. Flights and visas are extra.",
  dayByDay: "Day by day",
  start: "Choose a start date",
  startDate: "Start date",
} as const;
