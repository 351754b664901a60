import { areaFields, type Area } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../components/fields/ChoiceField";
import { useProject } from "../../../providers/ProjectProvider";
import { AddLinesSheet } from "../AddLinesSheet";
import { areasInside, sortAfter, usualKindInside } from "./areaOrder";
import { kindChoices } from "./kindChoices";

/** A null parent is the top level. */
export function AddAreasSheet({
  parent,
  onClose,
}: {
  parent: Area | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState(usualKindInside(parent));
  const parentId = parent?.id ?? null;
  const siblings = areasInside(useProject().areaTree, parentId);

  return (
    <AddLinesSheet
      title={parent ? t("admin.areas.addInside", { name: parent.name }) : t("admin.areas.add")}
      of="areas"
      rule={areaFields.shape.name}
      known={siblings.map(({ name }) => name)}
      add={(editor, name, index) =>
        editor.create("area", { parentId, kind, name, sort: sortAfter(siblings) + index })
      }
      onClose={onClose}
    >
      <ChoiceField
        label={t("words.field.kind")}
        choices={kindChoices()}
        value={kind}
        onChange={setKind}
      />
    </AddLinesSheet>
  );
}
