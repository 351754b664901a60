export { FailedMailScreen as default } from "../../../../src/screens/admin/FailedMailScreen";
