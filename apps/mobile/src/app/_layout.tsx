export { AppShell as default, CrashScreen as ErrorBoundary } from "@/features/shell";
