import { Image } from "expo-image";
import FileUp from "lucide-react-native/icons/file-up";
import ImagesIcon from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ErrorStrip } from "../../../components/ErrorStrip";
import { Text } from "../../../components/Text";
import { fileOf } from "../../../db/downloads";
import { findUpload } from "../../../db/uploads";
import { useAction } from "../../../hooks/useAction";
import { useDownload } from "../../../hooks/useDownload";
import { useEdit } from "../../../hooks/useEdit";
import { useLocalQuery } from "../../../hooks/useLocalQuery";
import { useAccount } from "../../../providers/AccountProvider";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { layout, sizes } from "../../../theme";
import { logoFromFiles, logoFromGallery, type PickLogo } from "./pickLogo";
import { removeLogo } from "./removeLogo";

export function LogoCard(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const { project, maySetUp } = useProject();
  const edit = useEdit();
  const upload = useLocalQuery(["logoUpload", project.id], (db) => findUpload(db, project.id), {
    topic: "files",
  });
  const stored = useDownload(fileOf(project.id, project.logoUrl, project.name));
  const path = upload?.state === "pending" ? upload.path : stored.path;

  const choose = useAction(async (pick: PickLogo) => {
    const picked = await pick(account, device);
    if (picked) await edit((editor) => editor.attachFile("project", project.id, picked));
  });
  const remove = useAction(() => removeLogo(account, project));

  return (
    <Card>
      <Text variant="section">{t("admin.logo.title")}</Text>
      {path ? (
        <Image
          source={device.files.uriOf(path)}
          accessibilityLabel={t("admin.logo.title")}
          accessible
          contentFit="contain"
          style={{ height: sizes.photo }}
        />
      ) : (
        <Text>{t(project.logoUrl ? "drawings.notDownloaded" : "admin.logo.none")}</Text>
      )}
      {upload?.state === "failed" && (
        <ErrorStrip message={upload.message ?? t("drawings.uploadFailed")} />
      )}
      <Text variant="meta">
        {t(upload?.state === "pending" ? "drawings.waiting" : "admin.logo.hint")}
      </Text>
      {maySetUp && (
        <View style={layout.wrap}>
          <Button
            label={t("admin.logo.fromFiles")}
            look="secondary"
            icon={FileUp}
            onPress={() => choose.run(logoFromFiles)}
            grows
          />
          <Button
            label={t("admin.logo.fromGallery")}
            look="outline"
            icon={ImagesIcon}
            onPress={() => choose.run(logoFromGallery)}
            grows
          />
        </View>
      )}
      {maySetUp && Boolean(project.logoUrl ?? upload) && (
        <Button label={t("admin.logo.remove")} look="plain" icon={Trash} onPress={remove.run} />
      )}
    </Card>
  );
}
