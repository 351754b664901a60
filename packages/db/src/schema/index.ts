export * from "./accounts";
export * from "./mail";
export * from "./people";
export * from "./places";
export { project, projectCounter } from "./project";
export * from "./records";
export * from "./sync";
export * from "./tasks";
