export * from "./names";
export * from "./responsible";
export * from "./reviews";
export * from "./status";
