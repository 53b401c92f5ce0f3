export * from "./matching";
export * from "./normalization";
