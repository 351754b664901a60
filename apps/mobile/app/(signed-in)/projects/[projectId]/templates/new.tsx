export { NewTemplateScreen as default } from "../../../../../src/screens/checklists/TemplateScreen";
