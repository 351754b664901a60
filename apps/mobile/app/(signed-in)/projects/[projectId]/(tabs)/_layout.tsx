export { ProjectTabs as default } from "../../../../../src/screens/projects/ProjectTabs";
