export { ProjectListScreen as default } from "../../../src/screens/projects/ProjectListScreen";
