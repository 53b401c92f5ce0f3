export * from "./colors";
export * from "./css-variables";
export * from "./scales";
export * from "./typography";
