export { WalkListScreen as default } from "../../../../../src/screens/siteWalks/WalkListScreen";
