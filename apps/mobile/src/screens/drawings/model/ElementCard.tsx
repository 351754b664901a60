import type { ModelElement } from "@plumbmark/model-viewer";
import type { Drawing } from "@plumbmark/shared";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useAction } from "../../../hooks/useAction";
import { useNewTask } from "../../../hooks/useTaskEditor";
import { useProject } from "../../../providers/ProjectProvider";
import { dotted } from "../../../services/wording";
import { layout } from "../../../theme";

interface ElementCardProps {
  element: ModelElement;
  /** The discipline that holds it. */
  model: Drawing;
  onClose: () => void;
}

export function ElementCard({ element, model, onClose }: ElementCardProps): ReactNode {
  const { t } = useTranslation();
  const { mayRecord, areaName } = useProject();
  const openEditor = useNewTask();
  const newTask = useAction(() =>
    openEditor({
      drawingId: model.id,
      drawingVersion: model.version,
      modelElementId: element.globalId,
      areaId: model.areaId,
    }),
  );

  return (
    <Card isFloating>
      <View style={layout.line}>
        <View style={layout.fill}>
          <Text variant="row" numberOfLines={3}>
            {element.name}
          </Text>
          <Text variant="meta">{dotted(model.name, areaName(model.areaId))}</Text>
        </View>
        {mayRecord && <Button label={t("editor.newTitle")} onPress={newTask.run} />}
        <IconButton icon={X} label={t("general.close")} onPress={onClose} />
      </View>
    </Card>
  );
}
