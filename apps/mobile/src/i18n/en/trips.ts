export const trips = {
  title: "Trips",
  create: "Create a trip",
  ownerName: "Me",
  empty: {
    title: "No trips yet",
    message: "Plan your days, keep your tickets and split costs. It all works without a signal.",
  },
  phases: { current: "Travelling now", upcoming: "Upcoming", past: "Past" },
  dayOfTrip: "Day {{day}} of {{dayCount}}",
  dayNumber: "Day {{day}}",
  countdown_one: "Starts tomorrow",
  countdown_other: "{{count}} days to go",
  readOnlyEmpty: "Nothing was added before this trip became read-only.",
  sections: {
    itinerary: "Itinerary",
    expenses: "Expenses",
    documents: "Documents",
    checklists: "Checklists",
    notes: "Notes",
    members: "Members",
  },
  menu: {
    label: "Trip options",
    edit: "Edit trip",
    members: "Members and invites",
    duplicate: "Duplicate trip",
    duplicateDescription: "Copies the plan, lists and notes",
    delete: "Delete trip",
  },
  readOnlyForm: "This trip is now read-only, so nothing was added.",
  copySuffix: " (copy)",
  duplicated: "Trip duplicated. This is the copy.",
  delete: {
    title: "Delete “{{name}}”?",
    message:
      "Its plan, expenses, documents, lists and notes are deleted for good. Your vault stays as it is.",
  },
  picker: {
    tripTitle: "Which trip?",
    dayTitle: "Which day?",
    noTripsMessage: "Create a trip first, then add this to it.",
  },
} as const;
