import { drawingFields, type Drawing } from "@plumbmark/shared";
import { router } from "expo-router";
import FileUp from "lucide-react-native/icons/file-up";
import FolderInput from "lucide-react-native/icons/folder-input";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { areaChoices } from "../../../components/fields/ProjectFields";
import { RenameSheet } from "../../../components/RenameSheet";
import { Row } from "../../../components/Row";
import { SectionHeading } from "../../../components/SectionHeading";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { addVersion } from "./addDrawings";
import { isViewable } from "./drawingStatus";

/** What an admin can do with a drawing. */
export function DrawingChanges({ drawing }: { drawing: Drawing }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { documents } = useDevice();
  const { areaTree, home } = useProject();
  const edit = useEdit();
  const [openSheet, setOpenSheet] = useState<"rename" | "move" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const move = useAction((areaId: string) =>
    edit((editor) => editor.update("drawing", drawing, { areaId })),
  );
  const pickVersion = useAction(async () => {
    const [file] = await documents.pick({ multiple: false });
    if (file) await addVersion(account, drawing, file);
  });

  return (
    <>
      <SectionHeading title={t("general.edit")} />
      <Row
        icon={Pencil}
        title={t("drawings.details.rename")}
        onPress={() => setOpenSheet("rename")}
      />
      <Row
        icon={FolderInput}
        title={t("drawings.details.move")}
        onPress={() => setOpenSheet("move")}
      />
      <Row
        icon={FileUp}
        title={t(
          isViewable(drawing) ? "drawings.details.newVersion" : "drawings.details.otherFile",
        )}
        subtitle={isViewable(drawing) ? t("drawings.details.newVersionHint") : undefined}
        onPress={pickVersion.run}
      />
      {drawing.tilesUrl !== null && (
        <Row
          icon={LocateFixed}
          title={t("viewer.georef.title")}
          subtitle={t(
            drawing.georef
              ? "drawings.details.isGeoreferenced"
              : "drawings.details.notGeoreferenced",
          )}
          onPress={() => router.push(`${home}/drawings/${drawing.id}/georeference`)}
        />
      )}
      {openSheet === "rename" && (
        <RenameSheet
          title={t("drawings.details.rename")}
          label={t("words.field.name")}
          name={drawing.name}
          rule={drawingFields.shape.name}
          rename={(editor, name) => editor.update("drawing", drawing, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "move" && (
        <ChoiceSheet
          title={t("drawings.details.move")}
          choices={areaChoices(areaTree)}
          chosen={drawing.areaId}
          onChoose={move.run}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
