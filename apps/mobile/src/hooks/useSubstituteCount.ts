import { useProject } from "../providers/ProjectProvider";
import { useRows } from "./useRows";

/** The substitutions that hold today or are still to come. */
export function useSubstituteCount(): number {
  const { today } = useProject();
  return (useRows("substitution") ?? []).filter(({ to }) => to >= today).length;
}
