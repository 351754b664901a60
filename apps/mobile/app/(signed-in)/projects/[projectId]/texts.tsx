export { StandardTextsScreen as default } from "../../../../src/screens/admin/lists/StandardTextsScreen";
