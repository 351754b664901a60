const SLIP_PIXELS = 10;

/** One finger, down and up in the same place. A drag or a pinch is no tap. */
export function onTap(element: HTMLElement, handle: (event: PointerEvent) => void): void {
  let start: PointerEvent | null = null;

  element.addEventListener("pointerdown", (event) => {
    start = event.isPrimary ? event : null;
  });
  element.addEventListener("pointermove", ({ clientX, clientY }) => {
    if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > SLIP_PIXELS) {
      start = null;
    }
  });
  element.addEventListener("pointerup", (event) => {
    if (start) handle(event);
    start = null;
  });
}
