export { TemplatesScreen as default } from "../../../../../src/screens/checklists/TemplatesScreen";
