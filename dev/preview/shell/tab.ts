const lockOf = (phone: string): string => `tab-${phone}`;

/** A choice made in the address stays with the tab, since the app soon navigates away from it. */
function stickyParameter(name: string): string | null {
  const given = new URLSearchParams(location.search).get(name);
  if (given) sessionStorage.setItem(name, given);
  return sessionStorage.getItem(name);
}

export function phoneOfTab(): string {
  return encodeURIComponent(stickyParameter("phone") ?? "1").replaceAll("%", "_");
}

export function isBare(): boolean {
  return stickyParameter("bare") === "1";
}

async function heldLocks(): Promise<(string | undefined)[]> {
  const { held = [] } = await navigator.locks.query();
  return held.map((lock) => lock.name);
}

/** Waits until no other tab has this phone's storage, then holds it for as long as the page lives. */
export function claimPhone(phone: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(lockOf(phone), () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export async function openAnotherPhone(): Promise<void> {
  const held = await heldLocks();
  let number = 2;
  while (held.includes(lockOf(String(number)))) number += 1;
  window.open(`/?phone=${number}`, "_blank", "noopener");
}
