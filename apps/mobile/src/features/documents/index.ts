export { DocumentField } from "./add/DocumentField";
export { useAddDocument } from "./add/useAddDocument";
export { DOCUMENT_TYPE_VISUALS } from "./format";
export { openDocument } from "./navigation";
export { useTripDocuments, useVaultItems } from "./queries";
export { useFileCleanup } from "./useFileCleanup";
