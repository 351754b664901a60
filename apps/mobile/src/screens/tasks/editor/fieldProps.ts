import type { TaskValues } from "../../../services/tasks/taskForm";

export interface TaskFieldProps {
  values: TaskValues;
  onChange: (changes: Partial<TaskValues>) => void;
}
