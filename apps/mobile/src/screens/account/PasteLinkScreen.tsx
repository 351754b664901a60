import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { TextField } from "../../components/fields/TextField";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { routeOfLink } from "./links";

export function PasteLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const [pasted, setPasted] = useState("");
  const [error, setError] = useState<string>();

  function follow(): void {
    const route = routeOfLink(pasted);
    if (route) router.replace(route);
    else setError(t("account.link.unreadable"));
  }

  return (
    <Screen title={t("account.link.title")} hasSyncStrip={false}>
      <Page>
        <Text>{t("account.link.text")}</Text>
        <TextField
          label={t("account.link.label")}
          value={pasted}
          onChangeText={setPasted}
          error={error}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <Button label={t("account.link.continue")} onPress={follow} />
      </Page>
    </Screen>
  );
}
