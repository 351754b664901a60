/**
 * Makes a random UUID one of version 7, which starts with the time. Rows that were made together
 * then lie together in an index, so storing a page of them rewrites a few blocks, not thousands.
 */
export function timeOrderedId(randomId: string, now: Date): string {
  const time = now.getTime().toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`;
}
