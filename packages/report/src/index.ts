export * from "./content";
export { reportHtml } from "./reportHtml";
export { sectionHtml } from "./sectionHtml";
export { PAGE_MARGIN } from "./styles";
