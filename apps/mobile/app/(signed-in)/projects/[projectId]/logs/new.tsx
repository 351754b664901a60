export { NewLogScreen as default } from "../../../../../src/screens/dailyLogs/DailyLogScreen";
