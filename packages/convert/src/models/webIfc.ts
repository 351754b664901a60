import { createRequire } from "node:module";
import type * as WebIfc from "web-ifc";

// With import, Node first scans this 6 MB module for its exports: half a second per conversion.
export const webIfc: typeof WebIfc = createRequire(import.meta.url)("web-ifc");
