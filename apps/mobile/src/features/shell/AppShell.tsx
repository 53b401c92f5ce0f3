import type { ReactNode } from "react";

import { AppProviders } from "./AppProviders";
import { AppStack } from "./AppStack";
import { BackgroundTasks } from "./BackgroundTasks";

export function AppShell(): ReactNode {
  return (
    <AppProviders>
      <AppStack />
      <BackgroundTasks />
    </AppProviders>
  );
}
