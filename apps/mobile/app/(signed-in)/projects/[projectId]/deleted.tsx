export { DeletedItemsScreen as default } from "../../../../src/screens/admin/deleted/DeletedItemsScreen";
