export { MembersScreen as default } from "../../../../../src/screens/admin/people/MembersScreen";
