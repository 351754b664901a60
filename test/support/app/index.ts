export * from "./actions";
export * from "./openApp";
export * from "./realServer";
export * from "./sites";
