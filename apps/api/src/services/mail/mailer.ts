import { createTransport } from "nodemailer";
import { encodeWord } from "nodemailer/lib/mime-funcs";
import type { Settings } from "../../settings";

export const SMTP_CONNECTIONS = 5;

export interface InlinePicture {
  /** The HTML shows it as "cid:" followed by this. */
  cid: string;
  filename: string;
  content: Buffer;
}

export interface Message {
  to: { name: string; address: string };
  subject: string;
  html: string;
  text: string;
  pictures: InlinePicture[];
  /** Messages with the same one are shown as one conversation. */
  threadId?: string;
}

export interface Mailer {
  /** The same id gives the same Message-ID, so a mail program can tell a repeat. */
  send(id: string, message: Message, signal: AbortSignal): Promise<void>;
  close(): void;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    // With a login, a server that offers no STARTTLS is refused before the password is sent.
    requireTLS: SMTP_URL.includes("@"),
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
  const asMessageId = (id: string): string => `<${id}@${new URL(PUBLIC_URL).hostname}>`;

  return {
    async send(id, { to, subject, html, text, pictures, threadId }, signal) {
      const thread = threadId && asMessageId(threadId);
      await transport.sendMail({
        from: MAIL_FROM,
        to: { ...to, name: asHeaderText(to.name) },
        subject: asHeaderText(subject),
        html,
        text,
        messageId: asMessageId(id),
        inReplyTo: thread,
        references: thread,
        attachments: pictures,
        // Keeps out-of-office replies away.
        headers: { "Auto-Submitted": "auto-generated" },
        signal,
      });
    },
    close: () => transport.close(),
  };
}

const ENCODED_WORD_LENGTH = 52;

// Nodemailer leaves plain ASCII as it is, so a mail program would decode a typed "=?utf-8?…?=".
function asHeaderText(text: string): string {
  const line = text.replace(/\s*[\r\n]\s*/g, " ");
  return line.includes("=?") ? encodeWord(line, "B", ENCODED_WORD_LENGTH) : line;
}
