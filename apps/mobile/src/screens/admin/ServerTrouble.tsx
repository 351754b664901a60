import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { useAction } from "../../hooks/useAction";

/** Stands in for a list that only the server has, when it couldn't be read. */
export function ServerTrouble({
  error,
  reload,
}: {
  error: string;
  reload: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(reload);
  return (
    <EmptyState icon={CloudOff} text={error}>
      <Button
        label={t("general.tryAgain")}
        look="secondary"
        onPress={retry.run}
        isBusy={retry.isBusy}
      />
    </EmptyState>
  );
}
