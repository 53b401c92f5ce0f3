export { VaultScreen as default } from "@/features/documents";
