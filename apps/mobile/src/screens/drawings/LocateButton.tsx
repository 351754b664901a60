import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import type { Locate } from "../../hooks/useLocate";

export function LocateButton({ locate }: { locate: Locate }): ReactNode {
  const { t } = useTranslation();
  if (!locate.isOffered) return null;
  return (
    <IconButton
      icon={LocateFixed}
      label={t("viewer.locate.label")}
      look="floating"
      isActive={locate.isBusy}
      onPress={locate.run}
    />
  );
}
