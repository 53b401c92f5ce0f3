export { NewChecklistScreen as default } from "@/features/checklists";
