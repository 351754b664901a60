import Constants from "expo-constants";
import { z } from "zod";

const settingsSchema = z.object({
  apiUrl: z
    .url("Set EXPO_PUBLIC_API_URL to the server's address, then bundle the app again.")
    .transform((url) => url.replace(/\/+$/, "")),
  sentryDsn: z.string().optional(),
  appVersion: z.string(),
  hasMapsKey: z.boolean(),
});

/** The bundler writes in each EXPO_PUBLIC_ value, but only where its name is spelt out. */
export function readSettings(): z.infer<typeof settingsSchema> {
  return settingsSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    appVersion: Constants.expoConfig?.version,
    hasMapsKey: Constants.expoConfig?.extra?.hasMapsKey,
  });
}
