export const reminders = {
  title: "Reminders",
  description: "For departures and visa deadlines",
  blockedDescription: "Blocked in your phone's settings",
  enabled: "Reminders are on. They work without a signal.",
  scheduleFailed: "Your reminders couldn't be updated. We'll try again when you next open the app.",
  prompt: {
    title: "Never miss a bus",
    message: "Get a reminder before each departure and before a visa ends.",
    accept: "Remind me",
    decline: "No thanks",
  },
  denied: {
    title: "Notifications are off",
    message: "Allow notifications for Slowboat in your phone's settings, and your reminders will start.",
    action: "Open Settings",
  },
  departure: {
    timedTitle: "{{title}} leaves at {{time}}",
    untimedTitle: "Tomorrow: {{title}}",
    origin: "From {{name}}.",
    confirmTime: "Check what time it leaves.",
    ticket: "Tap for your ticket.",
    plan: "Tap for the day's plan.",
  },
  visaEnd: {
    title_one: "Tomorrow is your last day allowed in {{country}}",
    title_other: "{{count}} days left in {{country}}",
    body: "Leave or extend your stay by {{date}}.",
  },
} as const;
