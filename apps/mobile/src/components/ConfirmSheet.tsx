import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../hooks/useAction";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes after it, or shows why it failed. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something is deleted or dropped. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <>
      <Button label={cancelLabel ?? t("general.cancel")} look="outline" onPress={onClose} grows />
      <Button
        label={confirmLabel}
        look="danger"
        onPress={confirm.run}
        isBusy={confirm.isBusy}
        grows
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{text}</Text>
    </Sheet>
  );
}

export function DiscardSheet(props: Pick<ConfirmSheetProps, "onConfirm" | "onClose">): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("general.discardTitle")}
      text={t("general.discardText")}
      confirmLabel={t("general.discard")}
      cancelLabel={t("general.keepEditing")}
      {...props}
    />
  );
}
