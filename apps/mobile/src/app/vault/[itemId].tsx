export { VaultItemScreen as default } from "@/features/documents";
