export * from "./tileTemplate";
