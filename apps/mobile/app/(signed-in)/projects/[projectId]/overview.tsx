export { OverviewScreen as default } from "../../../../src/screens/tasks/OverviewScreen";
