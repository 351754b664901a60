/** The app's route for a pasted invitation or password link, whatever text was copied along with it. */
export function routeOfLink(pasted: string): string | null {
  return /\/(invite|reset)\/[\w-]{16,}/.exec(pasted)?.[0] ?? null;
}
