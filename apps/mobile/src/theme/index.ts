export * from "./artwork";
export * from "./color-styles";
export * from "./haptics";
export * from "./ThemeProvider";
export * from "./visuals";
