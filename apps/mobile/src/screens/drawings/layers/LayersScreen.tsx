import type { MapLayer } from "@plumbmark/shared";
import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import MapIcon from "lucide-react-native/icons/map";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useAction } from "../../../hooks/useAction";
import { useRows } from "../../../hooks/useRows";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { addGisLayer } from "../../../services/maps/layers";
import { AddWmtsSheet } from "./AddWmtsSheet";
import { EditLayerSheet } from "./EditLayerSheet";
import { LayerRow } from "./LayerRow";

export function LayersScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { documents } = useDevice();
  const { project, maySetUp, home } = useProject();
  const layers = useRows("mapLayer");
  const [isAdding, setAdding] = useState(false);
  const [edited, setEdited] = useState<MapLayer | null>(null);

  const addFile = useAction(async () => {
    const [file] = await documents.pick({ multiple: false });
    if (file) await addGisLayer(account, project.id, file);
  });

  const showMap = (
    <IconButton
      icon={MapIcon}
      label={t("mapView.layers.showMap")}
      look="header"
      onPress={() => router.push(`${home}/map`)}
    />
  );
  const footer = maySetUp && (
    <>
      <Button
        label={t("mapView.layers.addGis")}
        look="outline"
        onPress={addFile.run}
        isBusy={addFile.isBusy}
        grows
      />
      <Button label={t("mapView.layers.addWmts")} onPress={() => setAdding(true)} grows />
    </>
  );

  return (
    <Screen title={t("mapView.layers.title")} actions={showMap} footer={footer}>
      {!layers && <Loading />}
      {layers?.length === 0 && <EmptyState icon={Layers} text={t("mapView.layers.empty")} />}
      {layers && layers.length > 0 && (
        <ScrollView>
          {layers.map((layer) => (
            <LayerRow
              key={layer.id}
              layer={layer}
              note={!layer.visible && t("mapView.layers.offAtFirst")}
              control={<DeleteButton subject={{ entity: "mapLayer", row: layer }} place="row" />}
              onPress={maySetUp ? () => setEdited(layer) : undefined}
            />
          ))}
        </ScrollView>
      )}
      {isAdding && <AddWmtsSheet onClose={() => setAdding(false)} />}
      {edited && <EditLayerSheet layer={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
