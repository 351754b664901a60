import { z } from "zod";

/** The server can't start. The message is one sentence that tells the operator what to do. */
export class SetupFault extends Error {}

const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const argumentList = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch (error) {
      context.addIssue(String(error));
      return z.NEVER;
    }
  })
  .pipe(z.array(z.string()))
  .refine((parts) => ["{input}", "{output}"].every((mark) => parts.join(" ").includes(mark)));

// Each description finishes the sentence "Set NAME to …".
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, such as postgres://user:password@localhost:5432/plumbmark"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10).describe("a number, 4 or more"),
  AUTH_SECRET: z.string().min(32).describe("32 or more random characters"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .regex(/^([^%?#]|%[\da-f]{2})+$/i)
    .describe("the mail server's address, such as smtps://user:password@mail.example.com"),
  MAIL_FROM: z
    .string()
    .includes("@")
    .describe('the sender, such as "Plumbmark <plumbmark@example.com>"'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ""))
    .describe("this server's own address, such as https://plumbmark.example.com"),
  MEDIA_DIR: z.string().describe("the folder that holds photos and drawings"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe("a port number"),
  TRUSTED_PROXIES: commaList.default(["loopback"]),
  CORS_ORIGINS: commaList.default([]),
  RUN_JOBS: z.stringbool().default(true).describe("true or false"),
  PULL_PAGE_SIZE: z.coerce.number().int().min(1).default(2000).describe("a number of rows"),
  RVT_TO_IFC_COMMAND: argumentList
    .nullable()
    .default(null)
    .describe('a JSON list of arguments, such as ["rvt-ifc", "{input}", "-o", "{output}"]'),
  LOG_LEVEL: z
    .enum(["info", "warn", "error", "silent"])
    .default("info")
    .describe("info, warn, error or silent"),
});

export type Settings = z.infer<typeof environmentSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(environment).filter(([, value]) => value !== "");
  const parsed = environmentSchema.safeParse(Object.fromEntries(filledIn));
  if (parsed.success) return parsed.data;

  const name = environmentSchema.keyof().parse(parsed.error.issues[0]?.path[0]);
  const { description } = environmentSchema.shape[name];
  throw new SetupFault(`Set ${name}, in the environment or in .env, to ${description}.`);
}
