export { CompaniesScreen as default } from "../../../../src/screens/admin/people/CompaniesScreen";
