import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { tones } from "../theme";
import { Strip } from "./Strip";

/** Why a form wasn't accepted. It stays until the next try. */
export function ErrorStrip({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible>
      <Strip icon={CircleAlert} text={message} tone={tones.danger} isBoxed />
    </View>
  );
}
