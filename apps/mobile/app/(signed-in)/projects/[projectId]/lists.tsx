export { ListsScreen as default } from "../../../../src/screens/admin/lists/ListsScreen";
