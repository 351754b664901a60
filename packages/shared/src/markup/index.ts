export * from "./markupSvg";
export * from "./shapes";
