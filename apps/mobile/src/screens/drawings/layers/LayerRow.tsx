import type { MapLayer } from "@plumbmark/shared";
import Layers from "lucide-react-native/icons/layers";
import Shapes from "lucide-react-native/icons/shapes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, type RowProps } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { dotted } from "../../../services/wording";
import { colours } from "../../../theme";

interface LayerRowProps extends Pick<RowProps, "control" | "onPress"> {
  layer: MapLayer;
  note: string | false;
}

export function LayerRow({ layer, note, ...row }: LayerRowProps): ReactNode {
  const { t } = useTranslation();
  const kind = t(`mapView.layers.kind.${layer.kind}`);
  return (
    <Row
      {...row}
      icon={layer.kind === "wmts" ? Layers : Shapes}
      title={layer.title || kind}
      subtitle={dotted(kind, layer.attribution, note)}
    >
      {layer.state === "processing" && (
        <Text variant="meta" colour={colours.warning}>
          {t("mapView.layers.processing")}
        </Text>
      )}
      {layer.state === "failed" && (
        <Text variant="meta" colour={colours.danger}>
          {layer.error}
        </Text>
      )}
    </Row>
  );
}
