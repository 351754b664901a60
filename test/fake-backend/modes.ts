import type { CoreDevice, HttpAnswer } from "../../apps/mobile/src/device";
import type { NodeCoreDevice } from "../support/device";

export const SLOW_MS = 2_000;

const CANNED_ANSWERS = {
  "400": { status: 400, body: '{"code":"invalid","message":"The request can\'t be read."}' },
  "401": { status: 401, body: '{"code":"unauthorized","message":"Sign in again."}' },
  "429": { status: 429, body: '{"code":"tooManyAttempts","message":"Wait a moment."}' },
  "500": { status: 500, body: '{"code":"serverFault","message":"Something went wrong."}' },
  loginPage: { status: 200, body: "<!doctype html><title>Site Wi-Fi</title><h1>Sign in</h1>" },
  proxyBlock: { status: 403, body: "<!doctype html><h1>Blocked by the site's firewall</h1>" },
};

/**
 * What becomes of a request. "slow" answers after SLOW_MS on the phone's clock, "hang" never
 * does, and with "lostAnswer" the server does the work but the connection then breaks.
 */
export type Mode =
  "normal" | "slow" | "offline" | "hang" | "lostAnswer" | keyof typeof CANNED_ANSWERS;

export interface SentRequest {
  /** Such as "POST /sync/push". */
  route: string;
  body?: string;
  /** What the server said, even if it never reached the phone. */
  answer?: HttpAnswer;
}

/** Chooses for each request. It may wait first, which holds the request on its way. */
export type ModeRule = (request: SentRequest) => Mode | Promise<Mode>;

const brokenConnection = () => new TypeError("Network request failed");

function aborted(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    if (signal.aborted) reject(brokenConnection());
    signal.addEventListener("abort", () => reject(brokenConnection()));
  });
}

/** The way between phones and a server, fake or real, with switchable faults. */
export function createLine() {
  const requests: SentRequest[] = [];
  let rule: ModeRule = () => "normal";

  function setMode(mode: Mode | ModeRule, route = "") {
    rule = (request) => {
      if (!request.route.startsWith(route)) return "normal";
      return typeof mode === "function" ? mode(request) : mode;
    };
  }

  /** Holds the next request to a route while something else happens, then treats it by `mode`. */
  function beforeNext(route: string, happen: () => unknown, mode: Mode = "normal") {
    setMode(async () => {
      setMode("normal");
      await happen();
      return mode;
    }, route);
  }

  async function carry(
    { clock }: CoreDevice,
    request: SentRequest,
    signal: AbortSignal,
    deliver: () => Promise<HttpAnswer>,
  ): Promise<HttpAnswer> {
    requests.push(request);
    const mode = await Promise.race([rule(request), aborted(signal)]);
    if (mode === "offline") throw brokenConnection();
    if (mode === "hang") return aborted(signal);
    if (mode === "slow") await new Promise<void>((resolve) => clock.after(SLOW_MS, resolve));
    else if (mode !== "normal" && mode !== "lostAnswer") return CANNED_ANSWERS[mode];

    request.answer = await deliver();
    if (mode === "lostAnswer") throw brokenConnection();
    return request.answer;
  }

  /** The same phone, with all its requests going over this line. */
  function connect<Phone extends NodeCoreDevice>(device: Phone): Phone {
    const { controls, files, transfers } = device;
    let isInAirplaneMode = false;

    async function send(
      method: string,
      { url, body, signal }: { url: string; body?: string; signal: AbortSignal },
      deliver: () => Promise<HttpAnswer>,
    ) {
      if (isInAirplaneMode) throw brokenConnection();
      const [path] = url.slice(device.apiUrl.length).split("?");
      return carry(device, { route: `${method} ${path}`, body }, signal, deliver);
    }

    const parts: Partial<NodeCoreDevice> = {
      async fetch(url, request) {
        const { status, body } = await send(request.method, { url, ...request }, async () => {
          const response = await device.fetch(url, request);
          return { status: response.status, body: await response.text() };
        });
        return { status, text: async () => body };
      },
      transfers: {
        upload: (transfer) => send("POST", transfer, () => transfers.upload(transfer)),
        async download(transfer) {
          const { status, body } = await send("GET", transfer, async () => ({
            ...(await transfers.download(transfer)),
            body: "",
          }));
          if (body) await files.write(transfer.path, body);
          return { status };
        },
      },
      controls: {
        ...controls,
        setAirplaneMode(isOn, options) {
          isInAirplaneMode = isOn;
          controls.setAirplaneMode(isOn, options);
        },
      },
    };
    return { ...device, ...parts };
  }

  return {
    requests,
    connect,
    /** For all requests, or for those whose route starts like `route`: "POST /media". */
    setMode,
    beforeNext,
    requestsTo: (route: string) => requests.filter((request) => request.route.startsWith(route)),
  };
}
