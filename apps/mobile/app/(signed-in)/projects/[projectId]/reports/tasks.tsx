export { TaskReportScreen as default } from "../../../../../src/screens/reports/ReportScreen";
