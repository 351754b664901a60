import { useAccount } from "../providers/AccountProvider";
import { useProject } from "../providers/ProjectProvider";
import type { Editor } from "../sync/editor";

/** Changes the open project's rows. Call it inside useAction, which shows a refusal. */
export function useEdit(): <Result>(work: (editor: Editor) => Promise<Result>) => Promise<Result> {
  const account = useAccount();
  const { project } = useProject();
  return (work) => account.edit(project.id, work);
}
