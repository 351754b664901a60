export * from "./mapAddress";
export * from "./readCapabilities";
export * from "./tileTemplate";
