import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InvitationScreen } from "../../src/screens/account/InvitationScreen";

export default function InvitationRoute(): ReactNode {
  const params = useLocalSearchParams<{ token: string }>();
  return <InvitationScreen {...params} />;
}
