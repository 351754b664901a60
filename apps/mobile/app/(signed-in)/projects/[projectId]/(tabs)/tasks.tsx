export { TaskListScreen as default } from "../../../../../src/screens/tasks/list/TaskListScreen";
