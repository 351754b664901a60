import {
  markupSchema,
  readMarkup,
  Refusal,
  type MarkupPoint,
  type MarkupShape,
} from "@plumbmark/shared";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentScreen } from "../../components/AbsentScreen";
import { Button } from "../../components/Button";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Viewport } from "../../components/zoom/Viewport";
import { useAction } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useRow } from "../../hooks/useLocalQuery";
import { useTray, type AnyPhoto } from "../../hooks/usePhotos";
import { useAccount } from "../../providers/AccountProvider";
import { changeTray } from "../../services/photos/tray";
import { colours } from "../../theme";
import { MarkupCanvas } from "./MarkupCanvas";
import { MarkupTextSheet } from "./MarkupTextSheet";
import { MarkupTools } from "./MarkupTools";

/** Marks up a saved photo, or one that lies in an open form's tray. */
export function MarkupScreen({
  photoId,
  tray = "",
}: {
  photoId: string;
  tray?: string;
}): ReactNode {
  const { t } = useTranslation();
  const saved = useRow("photo", photoId);
  const inTray = useTray(tray);
  const photo = tray ? inTray?.find(({ id }) => id === photoId) : saved;
  if (!photo) return <AbsentScreen title={t("photos.markUpTitle")} row={photo} />;
  return <MarkupEditor photo={photo} tray={tray} />;
}

function MarkupEditor({ photo: current, tray }: { photo: AnyPhoto; tray: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const edit = useEdit();
  const [photo] = useState(current);
  const [shapes, setShapes] = useState(() => readMarkup(photo.markupJson));
  const [tool, setTool] = useState<MarkupShape["tool"]>("pen");
  const [textAt, setTextAt] = useState<MarkupPoint | null>(null);
  const [isRemoving, setRemoving] = useState(false);
  const markupJson = shapes.length > 0 ? JSON.stringify(shapes) : null;
  const guard = useLeaveGuard(markupJson !== photo.markupJson);
  const add = (shape: MarkupShape): void => setShapes((earlier) => [...earlier, shape]);

  const save = useAction(async () => {
    if (!markupSchema.safeParse(shapes).success)
      throw new Refusal("invalid", t("photos.tooMuchMarkup"));
    if ("path" in photo) {
      await changeTray(account, tray, (all) =>
        all.map((other) => (other.id === photo.id ? { ...other, markupJson } : other)),
      );
    } else {
      await edit((editor) => editor.update("photo", photo, { markupJson }));
    }
    guard.leave();
  });

  async function remove(): Promise<void> {
    guard.leave();
    await changeTray(account, tray, (all) => all.filter(({ id }) => id !== photo.id));
  }

  return (
    <Screen
      title={t("photos.markUpTitle")}
      hasSyncStrip={false}
      actions={
        "path" in photo && (
          <IconButton
            icon={Trash}
            label={t("photos.remove")}
            look="header"
            onPress={() => setRemoving(true)}
          />
        )
      }
      footer={<Button label={t("general.done")} onPress={save.run} grows />}
    >
      <Viewport colour={colours.photoGround}>
        {(viewport) => (
          <MarkupCanvas
            photo={photo}
            viewport={viewport}
            shapes={shapes}
            tool={tool}
            onDraw={add}
            onPlaceText={setTextAt}
          />
        )}
      </Viewport>
      <MarkupTools tool={tool} onChoose={setTool} onUndo={() => setShapes(shapes.slice(0, -1))} />
      {textAt && (
        <MarkupTextSheet
          onAdd={(text) => add({ tool: "text", at: textAt, text })}
          onClose={() => setTextAt(null)}
        />
      )}
      {isRemoving && (
        <ConfirmSheet
          title={t("photos.removeTitle")}
          text={t("photos.removeText")}
          confirmLabel={t("general.delete")}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
      {guard.question}
    </Screen>
  );
}
