import type { OfferedLayer } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceSheet } from "../../../components/ChoiceSheet";
import { TextField } from "../../../components/fields/TextField";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { useEdit } from "../../../hooks/useEdit";
import { useDevice } from "../../../providers/DeviceContext";
import { useToast } from "../../../providers/ToastProvider";
import { findLayers } from "../../../services/maps/layers";

/** Takes a service's address, and then one of its layers. */
export function AddWmtsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const edit = useEdit();
  const toast = useToast();
  const [address, setAddress] = useState("");
  const [offered, setOffered] = useState<OfferedLayer[] | null>(null);

  const add = useAction(async (layer: OfferedLayer) => {
    if (layer.usable) {
      await edit((editor) => editor.create("mapLayer", layer.fields));
      onClose();
    } else {
      toast(layer.reason);
      // The list stays open for another choice.
      setOffered(offered);
    }
  });

  if (offered) {
    return (
      <ChoiceSheet
        title={t("mapView.service.choose")}
        choices={offered.map((layer) => ({
          value: layer,
          label: layer.title,
          detail: layer.usable ? layer.name : layer.reason,
        }))}
        onChoose={add.run}
        onClose={() => setOffered(null)}
      />
    );
  }
  return (
    <FormSheet
      title={t("mapView.layers.addWmts")}
      submitLabel={t("mapView.service.find")}
      onSubmit={async () => setOffered(await findLayers(device, address))}
      onClose={onClose}
      hasChanges={address !== ""}
    >
      <TextField
        label={t("mapView.service.address")}
        value={address}
        onChangeText={setAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="meta">{t("mapView.service.hint")}</Text>
    </FormSheet>
  );
}
