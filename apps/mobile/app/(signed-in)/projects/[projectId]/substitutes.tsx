export { SubstitutesScreen as default } from "../../../../src/screens/admin/people/SubstitutesScreen";
