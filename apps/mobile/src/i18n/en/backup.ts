export const backup = {
  title: "Back up and restore",
  summary: "Save everything to one file",
  trips_one: "{{count}} trip",
  trips_other: "{{count}} trips",
  vaultItems_one: "{{count}} vault document",
  vaultItems_other: "{{count}} vault documents",
  counts: "{{trips}} and {{vaultItems}}",
  create: {
    title: "Back up",
    message: "All your trips, your vault and their documents in one file. Keep it somewhere off this phone.",
    trips: "Trips",
    vault: "Vault",
    files: "Files",
    warning: "The file contains your passport scans and has no password. Save it where only you can open it.",
    action: "Save a backup",
    progress: "Writing your backup",
    empty: "Nothing to back up yet. Create a trip or add to your vault first.",
  },
  restore: {
    title: "Restore",
    message:
      "Adds the trips and vault documents that aren't on this phone. Nothing here is changed or removed.",
    action: "Choose a backup file",
    progress: "Restoring",
    done: "Backup restored",
    nothingNew: "Nothing new to add",
    result: "Added: {{added}}.\nAlready here: {{skipped}}.",
    viewTrips: "Go to my trips",
  },
  errors: {
    foreign: "This isn't a Slowboat backup. Look for a ZIP file named “Slowboat backup”.",
    damaged: "This backup is incomplete or damaged, so nothing was restored. Download or copy it again.",
    newerVersion: "This backup comes from a newer version of Slowboat. Update the app, then try again.",
    entryTooLarge: "This backup holds a file over the 20 MB limit, so nothing was restored.",
    archiveTooLarge:
      "This is too much for one backup, which holds up to 4 GB. Delete some documents or old trips first.",
  },
} as const;
