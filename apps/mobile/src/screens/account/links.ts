/** The app's route for a pasted invitation or password link, whatever was copied along with it. */
export function routeOfLink(pasted: string): string | null {
  // Mail scanners wrap a link in one of their own.
  const unwrapped = pasted.replace(/%2F/gi, "/");
  return /\/(invite|reset)\/[\w-]{16,}/.exec(unwrapped)?.[0] ?? null;
}
