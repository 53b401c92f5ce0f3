export const members = {
  title: "Travellers",
  formerTitle: "Former travellers",
  capacity: "{{current}} of {{max}}",
  full: "A trip has room for {{max}} travellers. Remove someone to add another.",
  selfName: "{{name}} (you)",
  owner: "Owner",
  name: "Name",
  nameTaken: "{{name}} is already on this trip. Add an initial to tell them apart.",
  subtitles: {
    owner: "Manages the trip",
    joined: "Joined {{date}}",
    nameOnly: "Name only, for splitting costs",
    former: "Still counted in past expenses",
  },
  add: { title: "Add someone by name", subtitle: "They don't need the app" },
  remove: {
    action: "Remove from trip",
    title: "Remove {{name}}?",
    nameOnlyMessage:
      "New expenses will leave them out. Past expenses and what they owe or are owed stay as they are.",
  },
} as const;
