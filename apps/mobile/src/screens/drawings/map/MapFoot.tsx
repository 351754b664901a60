import type { MapLayer } from "@plumbmark/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/Text";
import { useProject } from "../../../providers/ProjectProvider";
import { dotted } from "../../../services/wording";
import { colours, space } from "../../../theme";

/** Credits the shown layers. It stands under the map, whose own corner holds its maker's mark. */
export function MapFoot({ layers }: { layers: MapLayer[] }): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  const sources = dotted(...new Set(layers.map(({ attribution }) => attribution)));
  if (!mayRecord && sources === "") return null;

  return (
    <View style={styles.foot}>
      {mayRecord && (
        <Text variant="label" isCentred>
          {t("mapView.holdHint")}
        </Text>
      )}
      {sources !== "" && (
        <Text variant="meta" numberOfLines={2} isCentred>
          {t("mapView.credits", { sources })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    padding: space.s,
    borderTopWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.surface,
  },
});
