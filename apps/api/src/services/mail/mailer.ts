import { createTransport } from "nodemailer";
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
    requireTLS: new URL(SMTP_URL).username !== "",
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  });
  const asMessageId = (id: string): string => `<${id}@${new URL(PUBLIC_URL).hostname}>`;

  return {
    async send(id, { pictures, threadId, ...message }, signal) {
      const thread = threadId && asMessageId(threadId);
      await transport.sendMail({
        ...message,
        from: MAIL_FROM,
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
