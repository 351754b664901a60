// The phone imports this entry, so nothing from ./page may be imported here.
export * from "./messages";
export * from "./modelScript";
export * from "./pageHtml";
