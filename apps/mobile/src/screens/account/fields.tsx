import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";
import { FormTextField, type FormTextFieldProps } from "../../components/fields/TextField";
import { colours, sizes } from "../../theme";

type AccountFieldProps<Values extends FieldValues, Parsed> = Omit<
  FormTextFieldProps<Values, Parsed>,
  "label"
>;

export function EmailField<Values extends FieldValues, Parsed>(
  props: AccountFieldProps<Values, Parsed>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t("words.field.email")}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: AccountFieldProps<Values, Parsed>,
): ReactNode {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const Icon = isShown ? EyeOff : Eye;
  const reveal = (
    <TextInput.Icon
      icon={() => <Icon size={sizes.icon} color={colours.secondaryText} />}
      accessibilityLabel={t(isShown ? "account.hidePassword" : "account.showPassword")}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <FormTextField
      label={t("words.field.password")}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      right={reveal}
      {...props}
    />
  );
}
