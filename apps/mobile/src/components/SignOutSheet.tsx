import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentWork } from "../hooks/useUnsentWork";
import { useAuth } from "../providers/AuthProvider";
import { describeWaiting } from "../services/wording";
import { ConfirmSheet } from "./ConfirmSheet";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const unsent = useUnsentWork();
  if (!unsent) return null;

  const work = describeWaiting({
    changes: unsent.changes + unsent.refused,
    photos: unsent.photos,
    otherFiles: unsent.otherFiles + unsent.failedFiles,
  });

  async function signOut(): Promise<void> {
    await auth.signOut();
    router.replace("/");
  }

  return (
    <ConfirmSheet
      title={t("account.signOut.title")}
      text={work ? t("account.signOut.unsent", { work }) : t("account.signOut.text")}
      confirmLabel={t("account.signOut.label")}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
