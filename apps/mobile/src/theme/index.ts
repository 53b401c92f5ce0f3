export * from "./artwork";
export * from "./haptics";
export * from "./ThemeProvider";
export * from "./visuals";
