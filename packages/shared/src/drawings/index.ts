export * from "./pin";
export * from "./tiles";
