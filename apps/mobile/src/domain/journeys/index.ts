export * from "./booking";
export * from "./comparison";
export * from "./graph";
export * from "./late-arrival";
export * from "./schedule";
export * from "./search";
