export * from "./useAutomaticDownloads";
