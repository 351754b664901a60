export { ManageDrawingsScreen as default } from "../../../../../src/screens/drawings/list/ManageDrawingsScreen";
