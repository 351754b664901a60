export * from "./addresses";
export * from "./html";
export * from "./lines";
