import { zodResolver } from "@hookform/resolvers/zod";
import { drawingFields } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Card } from "../../../components/Card";
import { ErrorStrip } from "../../../components/ErrorStrip";
import { AreaField } from "../../../components/fields/ProjectFields";
import { FormTextField } from "../../../components/fields/TextField";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import type { PickedFile } from "../../../device";
import { useRows } from "../../../hooks/useRows";
import { useAccount } from "../../../providers/AccountProvider";
import { useProject } from "../../../providers/ProjectProvider";
import { colours } from "../../../theme";
import { addDrawings, type NewDrawing } from "./addDrawings";

const formSchema = z.object({
  drawings: z.array(
    drawingFields.pick({ name: true, areaId: true }).extend({ file: z.custom<PickedFile>() }),
  ),
});

interface AddDrawingsSheetProps {
  drawings: NewDrawing[];
  /** Why some of the picked files are left out. */
  refusals: string[];
  onClose: () => void;
}

/** Gives each picked file a name and an area. */
export function AddDrawingsSheet({
  drawings,
  refusals,
  onClose,
}: AddDrawingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { project } = useProject();
  const existing = useRows("drawing") ?? [];
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { drawings },
  });
  const entered = useWatch({ control, name: "drawings" });
  const unplaced = entered.filter(({ areaId }) => areaId === "").length;

  const upload = handleSubmit(async (values) => {
    await addDrawings(account, project.id, values.drawings);
    onClose();
  });

  function chooseArea(index: number, areaId: string | null): void {
    setValue(`drawings.${index}.areaId`, areaId ?? "", { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t("drawings.add.title")}
      submitLabel={
        unplaced > 0
          ? t("drawings.add.chooseArea", { count: unplaced })
          : t("drawings.add.submit", { count: entered.length })
      }
      isDisabled={unplaced > 0}
      onSubmit={upload}
      onClose={onClose}
      hasChanges={formState.isDirty}
    >
      <ErrorStrip message={refusals.join("\n")} />
      {entered.length > 1 && (
        <AreaField
          label={t("drawings.add.areaOfAll")}
          value={null}
          onChange={(areaId) => entered.forEach((_, index) => chooseArea(index, areaId))}
        />
      )}
      {entered.map(({ file, name, areaId }, index) => (
        <Card key={file.uri}>
          <Text variant="meta">{file.name}</Text>
          <FormTextField
            control={control}
            name={`drawings.${index}.name`}
            label={t("words.field.name")}
          />
          <AreaField value={areaId || null} onChange={(chosen) => chooseArea(index, chosen)} />
          {existing.some((other) => other.areaId === areaId && other.name === name) && (
            <Text variant="meta" colour={colours.warning}>
              {t("drawings.add.sameName")}
            </Text>
          )}
        </Card>
      ))}
    </FormSheet>
  );
}
