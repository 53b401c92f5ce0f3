import { useEffect } from "react";

import { startFileCleanup } from "@/data/documents/stored-files";
import { useServices } from "@/services";

export function useFileCleanup(): void {
  const services = useServices();
  useEffect(() => startFileCleanup(services), [services]);
}
