export { InviteScreen as default } from "../../../../../src/screens/admin/people/InviteScreen";
