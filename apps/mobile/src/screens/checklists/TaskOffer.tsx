import type { Checklist } from "@plumbmark/shared";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useAction } from "../../hooks/useAction";
import { useRow } from "../../hooks/useLocalQuery";
import { useNewTask } from "../../hooks/useTaskEditor";
import { useAccount } from "../../providers/AccountProvider";
import { useProject } from "../../providers/ProjectProvider";
import { useToast } from "../../providers/ToastProvider";
import {
  copyReachablePhotos,
  taskValuesFor,
  type Finding,
} from "../../services/checklists/findings";
import { listed } from "../../services/wording";
import { colours, layout, radius, space } from "../../theme";

interface TaskOfferProps {
  checklist: Checklist;
  finding: Finding;
  onDecline: () => void;
}

export function TaskOffer({ checklist, finding, onDecline }: TaskOfferProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { areaName } = useProject();
  const newTask = useNewTask();
  const toast = useToast();
  const { note, photos } = finding;
  const namedTask = useRow("task", finding.taskId);

  const accept = useAction(async () => {
    const copies = await copyReachablePhotos(account, photos);
    await newTask(taskValuesFor(checklist, finding), copies);
    const count = photos.length - copies.length;
    if (count > 0) toast(t("checklists.offer.photosLeftOut", { count }));
  });

  // The only task that a supervisor's phone lacks is a colleague's draft.
  if (finding.taskId !== null && namedTask === null)
    return <Text variant="meta">{t("checklists.offer.beingDrafted")}</Text>;

  const parts = listed([
    t("checklists.offer.itemText"),
    note !== "" && t("checklists.offer.note"),
    photos.length > 0 && t("checklists.offer.photos", { count: photos.length }),
  ]);
  return (
    <View style={styles.offer}>
      <View>
        <Text variant="row">
          {t("checklists.offer.title", { area: areaName(checklist.areaId) })}
        </Text>
        <Text colour={colours.secondaryText}>{t("checklists.offer.text", { parts })}</Text>
      </View>
      <View style={layout.line}>
        <Button label={t("checklists.offer.decline")} look="plain" onPress={onDecline} />
        <Button
          icon={Plus}
          label={t("checklists.offer.accept")}
          onPress={accept.run}
          isBusy={accept.isBusy}
          grows
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: space.s,
    padding: space.m,
    borderWidth: 1,
    borderColor: colours.selectedBorder,
    borderRadius: radius.control,
    backgroundColor: colours.selected,
  },
});
