// Addresses are handled as text: Hermes has only part of URL, and URL would escape {z}.

const WMTS_PARAMETER =
  /^(service|request|version|acceptversions|layer|style|format|tilematrixset|tilematrix|tilerow|tilecol)$/;

export function pathOf(address: string): string {
  return address.replace(/[?#].*$/, "");
}

export function hostOf(address: string): string {
  return /^https?:\/\/([^/?#]*)/i.exec(address)?.[1]?.toLowerCase() ?? "";
}

/** Each as "name=value". */
export function parametersOf(address: string): string[] {
  const query = /\?([^#]*)/.exec(address)?.[1] ?? "";
  return query.split("&").filter(Boolean);
}

/** Those that are the provider's and not the standard's, such as a key. */
export function ownParametersOf(address: string): string[] {
  return parametersOf(address).filter((parameter) => !WMTS_PARAMETER.test(nameOf(parameter)));
}

/** Of parameters with the same name, the first stands. */
export function withParameters(path: string, parameters: string[]): string {
  const names = parameters.map(nameOf);
  const firsts = parameters.filter(
    (parameter, index) => names.indexOf(nameOf(parameter)) === index,
  );
  return firsts.length > 0 ? `${path}?${firsts.join("&")}` : path;
}

/** Colons and slashes stay as they are, which is how services write them. */
export function encodeValue(value: string): string {
  return encodeURIComponent(value).replace(/%3A/g, ":").replace(/%2F/g, "/");
}

function nameOf(parameter: string): string {
  return parameter.replace(/=.*$/, "").toLowerCase();
}
