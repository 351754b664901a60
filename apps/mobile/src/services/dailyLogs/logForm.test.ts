import { describe, expect, test } from "vitest";
import { aCompany, aDailyLog, PROJECT_ID } from "../../../../../test/support/builders";
import { signedInPhone } from "../../../../../test/support/phone";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { formOfDraft, newLogForm, saveLogForm } from "./logForm";

const TODAY = "2027-03-01";
const BLANK_FORM = newLogForm(TODAY, undefined, []);

describe("a new log", () => {
  const tilers = aCompany();
  const last = aDailyLog({
    date: "2027-02-26",
    weather: "Rain",
    workforce: [{ companyId: tilers.id, count: 4 }],
    workDone: "Grouting",
  });

  test("takes only the companies from the last one", () => {
    expect(newLogForm(TODAY, last, [tilers]).values).toEqual({
      date: "2027-03-01",
      weather: "",
      workforce: [{ companyId: tilers.id, count: 0 }],
      workDone: "",
    });
  });

  test("leaves out a company that has left the project", () => {
    expect(newLogForm(TODAY, last, []).values.workforce).toEqual([]);
  });
});

test.each([
  ["a draft doesn't reach an admin", "draft", 0],
  ["a submitted log reaches an admin", "submitted", 1],
] as const)("%s", async (_name, status, logs) => {
  const { backend, site, phone } = await phoneOnFake();

  await saveLogForm(phone.account(), PROJECT_ID, BLANK_FORM, status);
  await phone.sync();

  const adminsPhone = await signedInPhone(backend, site.admin);
  expect(await adminsPhone.rows("dailyLog")).toHaveLength(logs);
});

test("saving a draft keeps what its author changed meanwhile on another phone", async () => {
  const { backend, site, phone } = await phoneOnFake();
  const draft = backend.put("dailyLog", aDailyLog({ createdBy: site.supervisor.id }));
  const { opened, values } = formOfDraft(draft);
  backend.put("dailyLog", { ...draft, weather: "Fog" });
  await phone.sync();

  const saved = await saveLogForm(
    phone.account(),
    PROJECT_ID,
    { opened, values: { ...values, workDone: "Grouting" } },
    "draft",
  );

  expect(saved).toMatchObject({ weather: "Fog", workDone: "Grouting" });
});

test("a submitted log can't be saved again", async () => {
  const { phone } = await phoneOnFake();
  const { opened, values } = formOfDraft(
    await saveLogForm(phone.account(), PROJECT_ID, BLANK_FORM, "submitted"),
  );

  const saving = saveLogForm(
    phone.account(),
    PROJECT_ID,
    { opened, values: { ...values, weather: "Sun" } },
    "draft",
  );

  await expect(saving).rejects.toThrow(/submitted/);
});
