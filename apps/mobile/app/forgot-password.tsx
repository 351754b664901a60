export { ForgotPasswordScreen as default } from "../src/screens/account/ForgotPasswordScreen";
