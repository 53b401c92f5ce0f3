export { RejectedChangesScreen as default } from "@/features/members";
