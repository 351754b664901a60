import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions, type SMTPServerSession } from "smtp-server";
import { z } from "zod";
import { startInbox } from "./inbox";
import { parseMail, type ReceivedMail } from "./receivedMail";

/** What to do with a message. "hang" and "drop" read all of it first, and never answer. */
export type Behaviour =
  "accept" | "hang" | "drop" | { refuse: "recipient" | "message"; code: number; reason?: string };

interface SinkOptions {
  /** Both are free ports on loopback unless given. */
  smtpPort?: number;
  inboxPort?: number;
  /** Offers STARTTLS, or with `implicit` speaks only TLS. */
  tls?: { key: string; cert: string; implicit: boolean };
  /**
   * Demands this login. It would take it over a plain connection too, as a careless
   * server does.
   */
  login?: { user: string; password: string };
}

export interface SmtpSink {
  smtpPort: number;
  smtpUrl: string;
  inboxUrl: string;
  /** The messages that it accepted, oldest first. */
  mails: ReceivedMail[];
  /** The messages that it read and then refused, dropped or left hanging. */
  unaccepted: ReceivedMail[];
  passwordsSeen: string[];
  /** Sets how it treats mail to one address, or with no address all mail. */
  behave(behaviour: Behaviour, address?: string): void;
  /** Stops answering on the SMTP port, until `comeBack`. */
  goDown(): Promise<void>;
  comeBack(): Promise<void>;
  stop(): Promise<void>;
}

const HOST = "127.0.0.1";

/** An SMTP server that delivers nothing. It keeps what it gets and shows it on an inbox page. */
export async function startSmtpSink(options: SinkOptions = {}): Promise<SmtpSink> {
  const mails: ReceivedMail[] = [];
  const unaccepted: ReceivedMail[] = [];
  const passwordsSeen: string[] = [];
  const behaviours = new Map<string | undefined, Behaviour>();
  const behaviourFor = (address: string): Behaviour =>
    behaviours.get(address) ?? behaviours.get(undefined) ?? "accept";

  async function receive(
    source: Buffer,
    session: SMTPServerSession,
    answer: (error?: Error) => void,
  ): Promise<void> {
    const mail = await parseMail(
      source,
      session.envelope.rcptTo.map(({ address }) => address),
    );
    const behaviour = behaviourFor(mail.to);
    (behaviour === "accept" ? mails : unaccepted).push(mail);

    if (behaviour === "drop") [...smtp.connections].find(({ id }) => id === session.id)?.close();
    else if (behaviour !== "hang") answer(refusal(behaviour, "message"));
  }

  const smtp = new SMTPServer({
    ...securityOptions(options, passwordsSeen),
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, answer) =>
      answer(refusal(behaviourFor(address), "recipient")),
    onData(stream, session, answer) {
      buffer(stream)
        .then((source) => receive(source, session, answer))
        .catch(answer);
    },
  });
  // A sender that vanishes, or that refuses our certificate, is no fault of the sink's.
  smtp.on("error", () => undefined);

  async function listen(port: number): Promise<void> {
    await once(smtp.server.listen(port, HOST), "listening");
  }
  async function goDown(): Promise<void> {
    const closed = new Promise((resolve) => smtp.server.close(resolve));
    smtp.connections.forEach((connection) => connection.close());
    await closed;
  }

  await listen(options.smtpPort ?? 0);
  const { port } = z.object({ port: z.number() }).parse(smtp.server.address());
  const inbox = await startInbox(mails, HOST, options.inboxPort ?? 0);

  return {
    smtpPort: port,
    smtpUrl: `smtp://${HOST}:${port}`,
    inboxUrl: inbox.url,
    mails,
    unaccepted,
    passwordsSeen,
    behave(behaviour, address) {
      if (address === undefined) behaviours.clear();
      behaviours.set(address, behaviour);
    },
    goDown,
    comeBack: () => listen(port),
    async stop() {
      await Promise.all([goDown(), inbox.stop()]);
    },
  };
}

function refusal(behaviour: Behaviour, stage: "recipient" | "message"): Error | undefined {
  if (typeof behaviour === "string" || behaviour.refuse !== stage) return undefined;
  return Object.assign(new Error(behaviour.reason ?? "Refused"), { responseCode: behaviour.code });
}

function securityOptions({ tls, login }: SinkOptions, passwordsSeen: string[]): SMTPServerOptions {
  return {
    ...(tls
      ? { key: tls.key, cert: tls.cert, secure: tls.implicit }
      : { disabledCommands: ["STARTTLS"] }),
    authOptional: login === undefined,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, answer) {
      passwordsSeen.push(password ?? "");
      if (username === login?.user && password === login?.password) {
        answer(null, { user: username });
      } else answer(new Error("Wrong user name or password"));
    },
  };
}
