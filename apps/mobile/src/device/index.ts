export type * from "./capture";
export type * from "./device";
export type * from "./network";
export type * from "./storage";
export type * from "./system";
export type * from "./views";
