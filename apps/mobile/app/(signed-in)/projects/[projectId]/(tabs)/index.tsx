export { DrawingsScreen as default } from "../../../../../src/screens/drawings/list/DrawingsScreen";
