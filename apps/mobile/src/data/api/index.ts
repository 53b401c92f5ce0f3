import type { components } from "./schema.generated";

export * from "./client";
export * from "./errors";

export type ApiSchemas = components["schemas"];
