export * from "./access";
export * from "./rights";
export * from "./visibility";
