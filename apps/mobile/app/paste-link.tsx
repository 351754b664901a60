export { PasteLinkScreen as default } from "../src/screens/account/PasteLinkScreen";
