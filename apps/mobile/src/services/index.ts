export * from "./context";
export type * from "./core";
export type * from "./documents";
export * from "./hooks";
export type * from "./maps";
export type * from "./reminders";
export type * from "./sync";
