import { zodResolver } from "@hookform/resolvers/zod";
import { loginRequestSchema } from "@plumbmark/shared";
import { Image } from "expo-image";
import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "../../../assets/logo.png";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ErrorStrip } from "../../components/ErrorStrip";
import { IconTile } from "../../components/IconTile";
import { Page } from "../../components/Page";
import { ScreenFrame } from "../../components/Screen";
import { Tappable } from "../../components/Tappable";
import { Text } from "../../components/Text";
import { useSubmit } from "../../hooks/useSubmit";
import { useAuth } from "../../providers/AuthProvider";
import { colours, layout, sizes, space } from "../../theme";
import { EmailField, PasswordField } from "./fields";

export function SignInScreen({ hasExpired }: { hasExpired: boolean }): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const insets = useSafeAreaInsets();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: "", password: "" },
  });
  const signIn = useSubmit(handleSubmit((request) => auth.signIn(request)));

  return (
    <ScreenFrame header={<View style={{ height: insets.top }} />}>
      <StatusBar style="dark" />
      <Page>
        <View style={[layout.centred, styles.brand]}>
          <Image source={logo} style={styles.logo} />
          <Text role="heading" variant="display">
            {t("words.product")}
          </Text>
          <Text colour={colours.secondaryText} isCentred>
            {t("account.tagline")}
          </Text>
        </View>
        <ErrorStrip message={signIn.error ?? (hasExpired ? t("account.expired") : null)} />
        <EmailField control={control} name="email" />
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => signIn.run()}
        />
        <Button label={t("account.signIn")} onPress={signIn.run} isBusy={signIn.isBusy} />
        <Button
          label={t("account.forgot.link")}
          look="plain"
          onPress={() => router.push("/forgot-password")}
        />
        <Tappable onPress={() => router.push("/paste-link")} style={styles.invited}>
          <Card>
            <View style={[layout.line, layout.stack]}>
              <IconTile icon={Mail} />
              <View style={layout.fill}>
                <Text variant="label">{t("account.invited.title")}</Text>
                <Text colour={colours.secondaryText}>{t("account.invited.hint")}</Text>
              </View>
            </View>
          </Card>
        </Tappable>
      </Page>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.xs, marginTop: space.xl, marginBottom: space.gutter },
  logo: { width: sizes.target * 2, height: sizes.target * 2, marginBottom: space.s },
  invited: { marginTop: space.l },
});
