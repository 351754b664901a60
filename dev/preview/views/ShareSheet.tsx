import { type ReactElement, useRef } from "react";
import { SystemDialog } from "./SystemDialog";

const A4_PIXELS = { width: 794, height: 1123 };
const AROUND_THE_PAGE = { width: 64, height: 180 };

interface Props {
  name: string;
  uri: string;
  onClose: () => void;
}

export function ShareSheet({ name, uri, onClose }: Props): ReactElement {
  const page = useRef<HTMLIFrameElement>(null);
  const zoom = Math.min(
    (innerWidth - AROUND_THE_PAGE.width) / A4_PIXELS.width,
    (innerHeight - AROUND_THE_PAGE.height) / A4_PIXELS.height,
  );

  return (
    <SystemDialog title={`Share ${name}`} onClose={onClose}>
      <iframe ref={page} title="Report" src={uri} style={{ ...A4_PIXELS, zoom }} />
      <footer>
        <button onClick={() => page.current?.contentWindow?.print()}>Print</button>
        <button onClick={() => onClose()}>Close</button>
      </footer>
    </SystemDialog>
  );
}
