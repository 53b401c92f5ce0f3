export { ReminderPrompt } from "./ReminderPrompt";
export { RemindersRow } from "./RemindersRow";
export { useReminderDelivery } from "./useReminderDelivery";
