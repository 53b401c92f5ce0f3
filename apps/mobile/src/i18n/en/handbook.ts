export const handbook = {
  offline: {
    savedResults: "You're offline — showing saved results",
    search: {
      title: "Connect to search",
      message: "Next time you have a signal, save a country in the Handbook and this works without one.",
    },
    page: {
      title: "Not saved on this phone",
      message: "Connect to open this page. Countries that you save in the Handbook open without a signal.",
    },
    guide: {
      title: "This guide isn't on your phone yet",
      message: "Connect once to save it. After that it opens without a signal.",
    },
  },
  link: {
    offline: "You're offline. This link needs a signal.",
    failed: "The browser didn't open. Try again.",
  },
} as const;
