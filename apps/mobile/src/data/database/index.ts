export type { Connection } from "./connection";
export * from "./database";
export * from "./read-rows";
export * from "./records";
export * from "./schema";
