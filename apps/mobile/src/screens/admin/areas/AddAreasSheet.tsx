import { areaFields, type Area, type AreaKind } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { AreaField } from "../../../components/fields/ProjectFields";
import { useProject } from "../../../providers/ProjectProvider";
import { layout } from "../../../theme";
import { AddLinesSheet } from "../AddLinesSheet";
import { areasInside, sortAfter, usualKindInside } from "./areaOrder";
import { kindChoices } from "./kindChoices";

interface AddAreasSheetProps {
  /** Where they go unless the person chooses otherwise. Null is the top level. */
  parent: Area | null;
  onClose: () => void;
}

export function AddAreasSheet({ parent, onClose }: AddAreasSheetProps): ReactNode {
  const { t } = useTranslation();
  const { areaTree } = useProject();
  const [parentId, setParentId] = useState(parent?.id ?? null);
  const [chosenKind, setKind] = useState<AreaKind>();
  const kind = chosenKind ?? usualKindInside(areaTree.get(parentId ?? "")?.area);
  const siblings = areasInside(areaTree, parentId);

  return (
    <AddLinesSheet
      title={t("admin.areas.add")}
      of="areas"
      rule={areaFields.shape.name}
      known={siblings.map(({ name }) => name)}
      add={(editor, name, index) =>
        editor.create("area", { parentId, kind, name, sort: sortAfter(siblings) + index })
      }
      onClose={onClose}
    >
      <View style={layout.wrap}>
        <AreaField
          label={t("words.field.parentId")}
          value={parentId}
          onChange={setParentId}
          noneLabel={t("admin.areas.topLevel")}
        />
        <ChoiceField
          label={t("words.field.kind")}
          choices={kindChoices()}
          value={kind}
          onChange={setKind}
        />
      </View>
    </AddLinesSheet>
  );
}
