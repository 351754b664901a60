export * from "./recipients";
