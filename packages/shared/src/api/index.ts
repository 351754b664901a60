export * from "./auth";
export * from "./errors";
export * from "./media";
export * from "./parseOrRefuse";
export * from "./projects";
export * from "./sync";
