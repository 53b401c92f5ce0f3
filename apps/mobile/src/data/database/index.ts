export type { Connection } from "./connection";
export * from "./database";
export * from "./records";
export * from "./schema";
