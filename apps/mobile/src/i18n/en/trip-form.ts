export const tripForm = {
  newTitle: "New trip", editTitle: "Edit trip", create: "Create trip", save: "Save changes",
  name: "Trip name", namePlaceholder: "Vietnam north to south",
  start: "Start", end: "End",
  countries: "Countries", moreCountries: "{{count}} more",
  currency: "Trip currency",
  currencyLocks: { expenses: "Locked, because this trip's expenses are counted in it.", shared: "Locked, because this trip is synced." },
  budget: "Budget per person (optional)", budgetPerDay: "{{amount}} a day",
  changeCover: "Change cover", coverTitle: "Choose a cover",
  errors: {
    nameRequired: "Give your trip a name.",
    endBeforeStart: "The trip can't end before it starts.",
    tooLong: "A trip can last up to {{max}} days. This one is {{count}}.",
    budgetUnreadable: "Enter an amount above zero, such as 1,500.",
    budgetTooLarge: "The limit is {{max}}.",
  },
} as const;
