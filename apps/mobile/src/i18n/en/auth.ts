export const auth = {
  title: "Sign in",
  account: "Your account",
  continue: "Continue",
  paste: "Paste code",
  nothingToPaste: "There's no code to paste. Copy it first, or type it in.",
  offline: "You're offline. Signing in needs a signal.",
  expiredBanner: "Your sign-in has expired. Sign in again to keep syncing.",
  reasons: {
    general: {
      title: "What's your email?",
      message: "Sign in to share trips with friends and get them back on a new phone.",
    },
    invite: {
      title: "Sign in to invite friends",
      message: "An account keeps everyone's copy of the trip the same. Your invite code comes next.",
    },
    join: {
      title: "Sign in to join the trip",
      message: "An account tells the group who you are and keeps your copy up to date.",
    },
    sync: {
      title: "Sign in to back up this trip",
      message: "If you lose your phone, sign in on another one and the trip comes back.",
    },
  },
  email: {
    label: "Email",
    placeholder: "you@example.com",
    hint: "No password. We'll email you a 6-digit code.",
    invalid: "Enter an email address, such as you@example.com.",
    submit: "Email me a code",
  },
  code: {
    title: "Check your inbox",
    message: "We sent a code to {{email}}. It works for 10 minutes.",
    label: "6-digit code",
    incomplete: "Enter all 6 digits.",
    resend: "Send a new code",
    resendIn: "Resend in {{seconds}} s",
    resent: "New code sent. Check your spam folder too.",
    changeEmail: "Use a different email",
  },
  name: {
    title: "What do friends call you?",
    message: "The people you travel with see this name, never your email.",
    label: "Your name",
  },
  states: {
    guest: {
      title: "Travelling as a guest",
      message: "Sign in only when you want to share or back up a trip.",
      action: "Sign in with email",
    },
    signedOut: {
      title: "Signed out",
      message: "Your trips are still here. Sign in as {{email}} to sync them.",
      action: "Sign in with email",
    },
    expired: {
      title: "Your sign-in has expired",
      message: "Nothing is lost. Sign in as {{email}} to keep syncing.",
      action: "Sign in again",
    },
  },
  rename: { action: "Change name", description: "Also changes it on your synced trips" },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your trips stay on this phone and you can keep editing them. They sync again when you sign back in.",
  },
  delete: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "This can't be undone. Our server erases your email, name, personal expenses, “Only me” lists, and the passports and insurance you shared.\n\nYou leave every shared trip, and its balances stay right. A trip you own passes to another traveller, or is erased from our server if nobody has joined.\n\nYour trips stay on this phone.",
    done: "Account deleted. Your trips are still on this phone.",
  },
  switch: {
    title: "Switch account?",
    message_one:
      "{{count}} trip on this phone belongs to {{email}}. It will be hidden, not deleted, until you sign in with that address again.",
    message_other:
      "{{count}} trips on this phone belong to {{email}}. They will be hidden, not deleted, until you sign in with that address again.",
    confirm: "Switch account",
  },
  replace: {
    banner: "This phone has another copy of “{{name}}”. Choose which to keep.",
    title: "Replace this phone's copy of “{{name}}”?",
    message: "That copy isn't from this account, and has things that the group doesn't.",
    unsentChanges_one: "{{count}} change that never synced will be lost.",
    unsentChanges_other: "{{count}} changes that never synced will be lost.",
    privateDocuments_one: "{{count}} “Only me” document will be removed from the trip.",
    privateDocuments_other: "{{count}} “Only me” documents will be removed from the trip.",
    advice: "To save anything first, sign back in with the other account.",
    confirm: "Replace with the group's copy",
    cancel: "Keep it for now",
  },
} as const;
