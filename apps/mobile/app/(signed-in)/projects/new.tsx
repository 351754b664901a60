export { NewProjectScreen as default } from "../../../src/screens/projects/NewProjectScreen";
