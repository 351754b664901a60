import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Switch } from "react-native-paper";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useProject } from "../../../providers/ProjectProvider";
import { layout, space } from "../../../theme";
import { LayerRow } from "../layers/LayerRow";
import type { MapLayers } from "./useMapLayers";

export function LayersPanel({
  layers,
  onClose,
}: {
  layers: MapLayers;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { maySetUp, home } = useProject();

  function manage(): void {
    onClose();
    router.push(`${home}/layers`);
  }

  return (
    <Sheet
      title={t("mapView.panel.title")}
      onClose={onClose}
      footer={
        maySetUp && <Button label={t("mapView.panel.manage")} look="plain" onPress={manage} grows />
      }
      holdsRows
    >
      {layers.all.length === 0 && <Text style={layout.padded}>{t("mapView.panel.none")}</Text>}
      {layers.all.map((layer) => (
        <LayerRow
          key={layer.id}
          layer={layer}
          note={layers.missing.includes(layer) && t("mapView.panel.notOnPhone")}
          onPress={() => layers.toggle(layer)}
          control={
            <Switch
              accessibilityLabel={layer.title}
              value={layers.shown.includes(layer)}
              onValueChange={() => layers.toggle(layer)}
              style={{ marginHorizontal: space.m }}
            />
          }
        />
      ))}
    </Sheet>
  );
}
