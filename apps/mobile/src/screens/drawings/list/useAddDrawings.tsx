import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../../hooks/useAction";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { sizeRefusal, splitFileName } from "../../../services/pickedFile";
import { areaNamedIn, type NewDrawing } from "./addDrawings";
import { AddDrawingsSheet } from "./AddDrawingsSheet";

interface AddingDrawings {
  /** Opens the file picker, for one area if it is given. */
  start: (areaId?: string) => void;
  /** To render anywhere in the screen. */
  sheet: ReactNode;
}

export function useAddDrawings(): AddingDrawings {
  const { t } = useTranslation();
  const { areaTree, home } = useProject();
  const { documents } = useDevice();
  const toast = useToast();
  const [picked, setPicked] = useState<{ drawings: NewDrawing[]; refusals: string[] } | null>(null);

  const pick = useAction(async (areaId?: string) => {
    const files = await documents.pick({ multiple: true });
    const refusals = files.flatMap((file) => sizeRefusal("drawing", file)?.message ?? []);
    const drawings = files
      .filter((file) => !sizeRefusal("drawing", file))
      .map((file) => ({
        file,
        name: splitFileName(file.name).stem,
        areaId: areaId ?? areaNamedIn(file.name, areaTree) ?? "",
      }));
    if (drawings.length > 0) setPicked({ drawings, refusals });
    else if (refusals.length > 0) toast(refusals.join(" "));
  });

  function askForAreas(): void {
    toast(t("drawings.add.needsArea"));
    router.push(`${home}/areas`);
  }

  return {
    start: areaTree.size === 0 ? askForAreas : pick.run,
    sheet: picked && <AddDrawingsSheet {...picked} onClose={() => setPicked(null)} />,
  };
}
