export * from "./reviews";
export * from "./status";
export * from "./taskNumber";
