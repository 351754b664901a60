export { UnknownLinkScreen as default } from "../src/screens/account/TroubleScreens";
