import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colours, space } from "../../theme";
import { Text } from "../Text";
import { useTypedText } from "./useTypedText";

export interface TextFieldProps extends Omit<TextInputProps, "error" | "label"> {
  label: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="meta" colour={colours.danger} style={styles.error}>
      {error}
    </Text>
  );
}

export function TextField({
  label,
  error,
  style,
  value,
  onChangeText,
  ...rest
}: TextFieldProps): ReactNode {
  const typed = useTypedText(value, onChangeText);
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        style={[styles.input, style]}
        // iOS lifts a field of several lines over the keyboard only if it can't scroll itself.
        scrollEnabled={false}
        {...typed}
        {...rest}
      />
      <FieldError error={error} />
    </View>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A TextField that react-hook-form holds. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colours.surface },
  error: { paddingHorizontal: space.m, paddingTop: space.xs },
});
