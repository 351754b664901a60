import type { ReactElement } from "react";
import { openAnotherPhone } from "./tab";

export function PhoneInUseNotice(): ReactElement {
  return (
    <p className="notice">
      This phone is open in another tab. Close that tab, or{" "}
      <button onClick={openAnotherPhone}>open a second phone</button>
    </p>
  );
}

export function InsecureNotice(): ReactElement {
  const address = `http://localhost:${location.port}`;
  return (
    <p className="notice">
      Browsers give the preview its storage only on localhost. Open <a href={address}>{address}</a>
    </p>
  );
}
