import { zodResolver } from "@hookform/resolvers/zod";
import { mapLayerFields, type MapLayer } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { FormTextField } from "../../../components/fields/TextField";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import { useEdit } from "../../../hooks/useEdit";
import { layout, sizes } from "../../../theme";

const layerForm = mapLayerFields.pick({ title: true, attribution: true, visible: true });

export function EditLayerSheet({
  layer,
  onClose,
}: {
  layer: MapLayer;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const edit = useEdit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(layerForm),
    defaultValues: layerForm.parse(layer),
  });
  const { value: isVisible, onChange: setVisible } = useController({
    control,
    name: "visible",
  }).field;

  const save = handleSubmit(async (changes) => {
    await edit((editor) => editor.update("mapLayer", layer, changes));
    onClose();
  });

  return (
    <FormSheet
      title={t(`mapView.layers.kind.${layer.kind}`)}
      submitLabel={t("general.save")}
      onSubmit={save}
      onClose={onClose}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="title" label={t("words.field.title")} />
      <FormTextField control={control} name="attribution" label={t("words.field.attribution")} />
      <View style={[layout.line, { minHeight: sizes.target }]}>
        <Text style={layout.fill}>{t("mapView.layers.shownAtFirst")}</Text>
        <Switch
          accessibilityLabel={t("mapView.layers.shownAtFirst")}
          value={isVisible}
          onValueChange={setVisible}
        />
      </View>
    </FormSheet>
  );
}
