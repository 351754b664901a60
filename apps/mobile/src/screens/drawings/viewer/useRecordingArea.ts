import type { Drawing, Task } from "@plumbmark/shared";
import { useState } from "react";
import { findLastRecorded } from "../../../db/tasks";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { isShownOn } from "../../../services/sheets";

interface RecordingArea {
  /** Where new tasks go: the area picked last, here or in the editor. */
  areaId: string;
  chooseArea: (areaId: string) => void;
  /** The task that the editor has just saved, until the person goes on to something else. */
  justSaved: Task | null;
  /** To call with a new task's id as its editor opens, and with null to put the note away. */
  expectTask: (taskId: string | null) => void;
}

export function useRecordingArea(drawing: Drawing, openedFor: string | undefined): RecordingArea {
  const { access, areaTree } = useProject();
  const last = useLocalQuery(["lastRecorded", drawing.id], (db) =>
    findLastRecorded(db, access.memberId, drawing.id),
  );
  const [chosen, setChosen] = useState(openedFor);
  const [expectedId, setExpectedId] = useState<string | null>(null);

  const justSaved = last && last.id === expectedId ? last : null;
  const candidates = [justSaved?.areaId, chosen, last?.areaId];
  const areaId = candidates.find((id) => isShownOn(drawing, areaTree, id)) ?? drawing.areaId;

  return {
    areaId,
    justSaved,
    chooseArea(id) {
      setChosen(id);
      setExpectedId(null);
    },
    expectTask(taskId) {
      setChosen(areaId);
      setExpectedId(taskId);
    },
  };
}
