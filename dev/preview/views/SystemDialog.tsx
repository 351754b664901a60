import type { ReactElement, ReactNode } from "react";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for what a phone's system draws over the app. */
export function SystemDialog({ title, onClose, children }: Props): ReactElement {
  return (
    <dialog ref={open} className="system-dialog" aria-label={title} onClose={() => onClose()}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}
