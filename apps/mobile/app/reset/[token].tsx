import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ResetPasswordScreen } from "../../src/screens/account/ResetPasswordScreen";

export default function ResetPasswordRoute(): ReactNode {
  const params = useLocalSearchParams<{ token: string }>();
  return <ResetPasswordScreen {...params} />;
}
