export * from "./DownloadsRow";
export * from "./DownloadsScreen";
export * from "./useAutomaticDownloads";
