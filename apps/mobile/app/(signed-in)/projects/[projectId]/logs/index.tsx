export { DailyLogsScreen as default } from "../../../../../src/screens/dailyLogs/DailyLogsScreen";
