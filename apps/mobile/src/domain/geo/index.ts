export * from "./bounds";
export * from "./camera";
export * from "./clusters";
export * from "./coordinates";
export * from "./labels";
export * from "./rectangles";
