export { LogoScreen as default } from "../../../../src/screens/admin/project/LogoScreen";
