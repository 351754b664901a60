import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { useProject } from "../../../providers/ProjectProvider";

export function InviteButton(): ReactNode {
  const { t } = useTranslation();
  const { home } = useProject();
  return (
    <Button
      label={t("admin.invite.title")}
      icon={UserPlus}
      onPress={() => router.push(`${home}/members/invite`)}
      grows
    />
  );
}
