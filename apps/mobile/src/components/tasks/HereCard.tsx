import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Fix } from "../../device";
import { useProject } from "../../providers/ProjectProvider";
import { layout } from "../../theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";

/** What "Locate me" found, with the offer of a task there. */
export function HereCard({
  fix,
  onNewTask,
  onClose,
}: {
  fix: Fix;
  onNewTask: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  return (
    <Card isFloating>
      <Text variant="row">{t("viewer.locate.here", { metres: Math.ceil(fix.accuracy ?? 0) })}</Text>
      <View style={layout.line}>
        <Button label={t("general.close")} look="outline" onPress={onClose} grows={!mayRecord} />
        {mayRecord && <Button label={t("viewer.locate.newTask")} onPress={onNewTask} grows />}
      </View>
    </Card>
  );
}
