export const sharePlan = {
  title: "Share the plan",
  description: "As a message or a calendar file",
  text: "Send as text",
  textDescription: "Day by day, for a chat or an email",
  calendar: "Export a calendar file",
  calendarDescription: "Each item at its local time",
  message: "Your notes on items are included. Documents and expenses are not.",
  empty: "There's nothing to share yet. Add something to the plan first.",
} as const;
