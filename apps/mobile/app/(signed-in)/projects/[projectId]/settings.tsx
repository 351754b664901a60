export { SettingsScreen as default } from "../../../../src/screens/more/SettingsScreen";
