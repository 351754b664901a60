import { tables, type Mail } from "@plumbmark/db";
import { retryDelayMs } from "@plumbmark/shared";
import { differenceInHours } from "date-fns/differenceInHours";
import { eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { JOB_EXPIRY_MS } from "../jobs/jobs";
import type { JobResult } from "../jobs/worker";
import { writeProject } from "../projects/transactions";
import { draftMail } from "./draftMail";
import { findMail, updateNotices } from "./notices";
import { readSmtpFailure, type SmtpFailure } from "./smtpFailure";

const GIVE_UP_AFTER_HOURS = 3 * 24;
const PHOTO_CHECK_INTERVAL_MS = 1_000;
// A try ends before its job expires, so no other worker is given a mail that is still being sent.
const TRY_LIMIT_MS = JOB_EXPIRY_MS - 10_000;

/** The job that sends one mail. The mail's row says whether it has gone. */
export async function deliverMail(
  dependencies: Dependencies,
  mailId: string,
  stopping: AbortSignal,
): Promise<JobResult> {
  const deadline = AbortSignal.timeout(TRY_LIMIT_MS);
  const mail = await findMail(dependencies.db, mailId);
  if (!mail) return "done";

  if (mail.state === "waiting") {
    const result = await trySending(dependencies, mail, AbortSignal.any([deadline, stopping]));
    if (result !== "done") return result;
  }
  if (mail.kind === "changes" && mail.projectId !== null) {
    await writeProject(dependencies, mail.projectId, (project) => updateNotices(project, mailId));
  }
  return "done";
}

async function trySending(
  dependencies: Dependencies,
  mail: Mail,
  signal: AbortSignal,
): Promise<JobResult> {
  const draft = await draftMail(dependencies, mail);
  if (draft === "waitForPhotos") return { againInMs: PHOTO_CHECK_INTERVAL_MS };
  if (draft === "nothingToSay") return settle(dependencies, mail, { state: "dropped" });

  const { message, changes } = draft;
  const tried = { ...mail, changes, subject: message.subject };
  try {
    await dependencies.mailer.send(mail.id, message, signal);
  } catch (error) {
    return recordFailure(dependencies, tried, readSmtpFailure(error));
  }
  return settle(dependencies, tried, { state: "sent" });
}

async function recordFailure(
  dependencies: Dependencies,
  mail: Mail,
  failure: SmtpFailure,
): Promise<JobResult> {
  const { clock, log } = dependencies;
  // A spam filter may quote the link that it objects to.
  const reason = mail.token ? failure.reason.replaceAll(mail.token, "…") : failure.reason;
  const failures = mail.failures + 1;
  const isFinal =
    failure.isPermanent || differenceInHours(clock(), mail.queuedAt) >= GIVE_UP_AFTER_HOURS;
  log.warn({ mailId: mail.id, failures, reason, isFinal }, "A mail was not sent");

  if (isFinal) return settle(dependencies, mail, { state: "failed", failures, reason });
  await record(dependencies, mail, { failures, reason });
  return { againInMs: retryDelayMs(failures) };
}

async function settle(
  dependencies: Dependencies,
  mail: Mail,
  outcome: Partial<Mail>,
): Promise<JobResult> {
  await record(dependencies, mail, { ...outcome, changes: mail.changes, token: null });
  return "done";
}

async function record(
  { db, clock }: Dependencies,
  { id, subject }: Mail,
  outcome: Partial<Mail>,
): Promise<void> {
  await db
    .update(tables.mail)
    .set({ ...outcome, subject, triedAt: clock() })
    .where(eq(tables.mail.id, id));
}
