export { ProjectDetailsScreen as default } from "../../../../src/screens/admin/project/ProjectDetailsScreen";
