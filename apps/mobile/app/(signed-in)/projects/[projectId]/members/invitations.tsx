export { InvitationsScreen as default } from "../../../../../src/screens/admin/people/InvitationsScreen";
