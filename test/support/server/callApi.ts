export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed, when the answer is JSON. */
  body: ReturnType<typeof JSON.parse>;
  bytes: Buffer;
}

/** A GET, or with a body a POST. */
export async function callApi(
  url: string,
  body?: object,
  headers: Record<string, string> = {},
): Promise<Answer> {
  const response = await fetch(url, request(body, headers));
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("content-type")?.startsWith("application/json");
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
    bytes,
  };
}

function request(body: object | undefined, headers: Record<string, string>): RequestInit {
  if (body === undefined) return { headers };
  if (body instanceof FormData) return { method: "POST", headers, body };
  return {
    method: "POST",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify(body),
  };
}

/** The body of an answer that must be a 200, as when a builder sets a scene. */
export async function accepted(pending: Promise<Answer>): Promise<Answer["body"]> {
  const { status, body } = await pending;
  if (status !== 200) throw new Error(`The server answered ${status}: ${body?.message}`);
  return body;
}
