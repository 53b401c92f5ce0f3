import { useEffect, type ReactNode } from "react";

import { prefetchToday } from "@/features/today";
import { useServices } from "@/services";

import { AppProviders } from "./AppProviders";
import { AppStack } from "./AppStack";
import { BackgroundTasks } from "./BackgroundTasks";

export function AppShell(): ReactNode {
  const services = useServices();
  // The database opens and is read while the fonts load.
  useEffect(() => void prefetchToday(services), [services]);
  return (
    <AppProviders>
      <AppStack />
      <BackgroundTasks />
    </AppProviders>
  );
}
