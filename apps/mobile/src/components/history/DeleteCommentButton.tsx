import type { ReactNode } from "react";
import { useRow } from "../../hooks/useLocalQuery";
import { DeleteButton } from "../DeleteButton";

export function DeleteCommentButton({ commentId }: { commentId: string }): ReactNode {
  const comment = useRow("comment", commentId);
  const task = useRow("task", comment?.taskId ?? null);
  if (!comment || !task) return null;
  return (
    <DeleteButton
      subject={{ entity: "comment", row: comment }}
      root={{ entity: "task", row: task }}
      place="row"
    />
  );
}
