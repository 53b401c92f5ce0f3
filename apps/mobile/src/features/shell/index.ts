export { AppProviders } from "./AppProviders";
export { AppShell } from "./AppShell";
export { AppStack } from "./AppStack";
export { CrashScreen } from "./CrashScreen";
export { MainTabs } from "./MainTabs";
