import type { Drawing } from "@plumbmark/shared";
import { router } from "expo-router";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useProject } from "../../../providers/ProjectProvider";
import { isModel } from "../../../services/sheets";
import { isViewable, listDrawings, type DrawingOnPhone } from "./drawingStatus";
import { useWatchConversions } from "./useWatchConversions";

export function useDrawings(): DrawingOnPhone[] | undefined {
  const { project } = useProject();
  const drawings = useLocalQuery(
    ["drawingsOnPhone", project.id],
    (db) => listDrawings(db, project.id),
    {
      topic: "files",
    },
  );
  useWatchConversions(drawings);
  return drawings;
}

interface DrawingLinks {
  /** `areaId` is where new tasks go, when that isn't the drawing's own area. */
  view: (drawing: Drawing, areaId?: string) => void;
  /** Undefined for those who can't change drawings. */
  manage: ((drawing: Drawing) => void) | undefined;
  /** Views it, unless there is nothing to view and the person can do something about that. */
  open: (drawing: Drawing) => void;
}

export function useDrawingLinks(): DrawingLinks {
  const { home, maySetUp } = useProject();

  function view(drawing: Drawing, areaId = drawing.areaId): void {
    const query = areaId === drawing.areaId ? "" : `?areaId=${areaId}`;
    router.push(isModel(drawing) ? `${home}/model` : `${home}/drawings/${drawing.id}${query}`);
  }

  function manage(drawing: Drawing): void {
    router.push(`${home}/drawings/${drawing.id}/details`);
  }

  return {
    view,
    manage: maySetUp ? manage : undefined,
    open: (drawing) => (maySetUp && !isViewable(drawing) ? manage(drawing) : view(drawing)),
  };
}
