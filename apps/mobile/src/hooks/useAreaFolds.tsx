import type { AreaNode } from "@plumbmark/shared";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toggled } from "../components/Chip";
import { IconButton } from "../components/IconButton";
import { useProject } from "../providers/ProjectProvider";

export interface AreaFolds {
  /** The areas that no folded area hides, in reading order. */
  shown: AreaNode[];
  isUnfolded: (areaId: string) => boolean;
  /** The button that folds and unfolds an area. */
  toggle: (node: AreaNode) => ReactNode;
}

/** The area tree with parts folded away. At first the top level is unfolded, and no other. */
export function useAreaFolds(): AreaFolds {
  const { t } = useTranslation();
  const { areaTree } = useProject();
  const [flipped, setFlipped] = useState<string[]>([]);

  function isUnfolded(areaId: string): boolean {
    const isTopLevel = areaTree.get(areaId)?.area.parentId === null;
    return isTopLevel !== flipped.includes(areaId);
  }

  return {
    shown: [...areaTree.values()].filter(({ path }) =>
      path.slice(0, -1).every(({ id }) => isUnfolded(id)),
    ),
    isUnfolded,
    toggle: ({ area: { id, name } }) => (
      <IconButton
        icon={isUnfolded(id) ? ChevronUp : ChevronDown}
        label={t(isUnfolded(id) ? "general.fold" : "general.unfold", { name })}
        onPress={() => setFlipped(toggled(flipped, id))}
      />
    ),
  };
}
