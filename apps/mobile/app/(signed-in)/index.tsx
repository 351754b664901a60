export { StartScreen as default } from "../../src/screens/projects/StartScreen";
