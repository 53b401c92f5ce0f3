import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  casing: "snake_case",
  schema: "./src/data/database/schema/index.ts",
  out: "./src/data/database/migrations",
});
