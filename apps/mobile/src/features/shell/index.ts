export { AppProviders } from "./AppProviders";
export { AppShell } from "./AppShell";
export { CrashScreen } from "./CrashScreen";
export { MainTabs } from "./MainTabs";
