export * from "./coordinates";
export * from "./georef";
export * from "./pin";
export * from "./tiles";
