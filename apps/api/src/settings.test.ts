import { expect, test } from "vitest";
import { parseSettings } from "./settings";

const required = {
  DATABASE_URL: "postgres://plumbmark:password@localhost/plumbmark",
  AUTH_SECRET: "0123456789abcdef0123456789abcdef",
  SMTP_URL: "smtps://site%40example.com:password@mail.example.com",
  MAIL_FROM: "plumbmark@example.com",
  PUBLIC_URL: "https://plumbmark.example.com",
  MEDIA_DIR: "media",
};

test("by default the server listens on loopback, for no web page", () => {
  expect(parseSettings(required)).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    CORS_ORIGINS: [],
  });
});

test.each(Object.keys(required))("%s has no default", (name) => {
  expect(() => parseSettings({ ...required, [name]: "" })).toThrow(
    `Set ${name}, in the environment or in .env, to `,
  );
});

test("a short secret is refused without being shown", () => {
  expect(() => parseSettings({ ...required, AUTH_SECRET: "secret" })).toThrow(
    /^Set AUTH_SECRET, in the environment or in \.env, to 32 or more random characters\.$/,
  );
});

test("SMTP_URL can't switch off the certificate check", () => {
  const SMTP_URL = "smtps://mail.example.com?tls.rejectUnauthorized=false";

  expect(() => parseSettings({ ...required, SMTP_URL })).toThrow("Set SMTP_URL");
});

test("a slash at the end of PUBLIC_URL doesn't end up in links", () => {
  expect(parseSettings({ ...required, PUBLIC_URL: "https://example.com/site/" }).PUBLIC_URL).toBe(
    "https://example.com/site",
  );
});

test("a list may have spaces after its commas", () => {
  expect(
    parseSettings({ ...required, TRUSTED_PROXIES: "10.0.0.1, 10.1.0.0/16," }).TRUSTED_PROXIES,
  ).toEqual(["10.0.0.1", "10.1.0.0/16"]);
});

test("the Revit converter is a list of arguments", () => {
  const { RVT_TO_IFC_COMMAND } = parseSettings({
    ...required,
    RVT_TO_IFC_COMMAND: '["rvt ifc", "{input}", "--out={output}"]',
  });

  expect(RVT_TO_IFC_COMMAND).toEqual(["rvt ifc", "{input}", "--out={output}"]);
});

test.each(["rvt-ifc {input} {output}", '["rvt-ifc", "{input}"]'])(
  "%s is refused as a Revit converter",
  (RVT_TO_IFC_COMMAND) => {
    expect(() => parseSettings({ ...required, RVT_TO_IFC_COMMAND })).toThrow(
      "a JSON list of arguments",
    );
  },
);
