export { ChecklistsScreen as default } from "../../../../../src/screens/checklists/ChecklistsScreen";
