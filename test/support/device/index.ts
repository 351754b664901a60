// nodeDevice is left out: it needs React Native, which only Jest can load.
export * from "./clocks";
export * from "./nodeCoreDevice";
