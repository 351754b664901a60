import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../../components/Page";
import { Screen } from "../../../components/Screen";
import { LogoCard } from "./LogoCard";

export function LogoScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("admin.logo.title")}>
      <Page holds="cards">
        <LogoCard />
      </Page>
    </Screen>
  );
}
