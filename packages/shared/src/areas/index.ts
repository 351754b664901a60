export * from "./areaTree";
