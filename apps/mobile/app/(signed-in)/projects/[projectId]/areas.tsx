export { AreasScreen as default } from "../../../../src/screens/admin/areas/AreasScreen";
