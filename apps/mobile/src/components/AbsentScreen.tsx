import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands in for a row's screen while the row is read (undefined), or when there is none (null). */
export function AbsentScreen({ title, row }: { title: string; row: null | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {row === null ? <EmptyState icon={SearchX} text={t("general.absent")} /> : <Loading />}
    </Screen>
  );
}
