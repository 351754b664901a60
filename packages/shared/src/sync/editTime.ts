/** When an edit was made by the server's clock, so that a phone that runs fast doesn't always win. */
export function correctEditTime(editedAt: string, sentAt: string, now: Date): string {
  const age = Math.max(0, Date.parse(sentAt) - Date.parse(editedAt));
  return new Date(Math.max(0, now.getTime() - age)).toISOString();
}
