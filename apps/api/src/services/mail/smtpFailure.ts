import { z } from "zod";

export interface SmtpFailure {
  reason: string;
  isPermanent: boolean;
}

const smtpErrorSchema = z.object({
  message: z.string(),
  command: z.string().optional(),
  response: z.string().optional(),
  responseCode: z.number().default(0),
});

const LOGIN_REQUIRED = 530;
const MAX_REASON_LENGTH = 500;

/** Only a 5xx about the recipient or the message is final. An operator can mend any other cause. */
export function readSmtpFailure(error: unknown): SmtpFailure {
  const { message, command, response, responseCode } = smtpErrorSchema.parse(error);
  const isAboutThisMail = command === "RCPT TO" || command === "DATA";
  // Of any other failure the message also says which step it was: connecting, TLS or the login.
  const reason = (isAboutThisMail && response) || message;
  return {
    reason: reason.replace(/\p{Control}+/gu, " ").slice(0, MAX_REASON_LENGTH),
    isPermanent: isAboutThisMail && responseCode >= 500 && responseCode !== LOGIN_REQUIRED,
  };
}
