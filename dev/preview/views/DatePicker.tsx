import type { DatePickerProps } from "@plumbmark/mobile/src/device";
import { type ReactElement, useState } from "react";
import { SystemDialog } from "./SystemDialog";

export function DatePicker({ title, value, onPick, onCancel }: DatePickerProps): ReactElement {
  const [day, setDay] = useState(value);

  return (
    <SystemDialog title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Day"
        max="9999-12-31"
        value={day}
        onChange={(event) => setDay(event.target.value)}
      />
      <footer>
        <button onClick={() => onCancel()}>Cancel</button>
        <button disabled={day === ""} onClick={() => onPick(day)}>
          OK
        </button>
      </footer>
    </SystemDialog>
  );
}
