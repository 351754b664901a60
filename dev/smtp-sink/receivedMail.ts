import { simpleParser } from "mailparser";

export interface ReceivedMail {
  /** The address that it was delivered to. */
  to: string;
  toName: string;
  from: string;
  subject: string;
  text: string;
  /** With its inline pictures as data addresses, so that a browser shows it whole. */
  html: string;
  pictures: { filename: string; content: Buffer }[];
  messageId: string;
  references: string[];
  /** The message as it came over the wire. */
  source: string;
  receivedAt: Date;
}

export async function parseMail(source: Buffer, recipients: string[]): Promise<ReceivedMail> {
  const parsed = await simpleParser(source, { skipTextToHtml: true });
  return {
    to: recipients.join(", "),
    toName: [parsed.to ?? []].flat()[0]?.value[0]?.name ?? "",
    from: parsed.from?.text ?? "",
    subject: parsed.subject ?? "",
    text: parsed.text ?? "",
    html: parsed.html || "",
    pictures: parsed.attachments.map(({ filename = "", content }) => ({ filename, content })),
    messageId: parsed.messageId ?? "",
    references: [parsed.references ?? []].flat(),
    source: source.toString(),
    receivedAt: new Date(),
  };
}
