export { SyncScreen as default } from "../../src/screens/syncStatus/SyncScreen";
