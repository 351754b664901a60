import { type ReactElement, useSyncExternalStore } from "react";
import type { Controls, Switches } from "../switches";
import { openAnotherPhone } from "./tab";

export function DevBar({ phone, controls }: { phone: string; controls: Controls }): ReactElement {
  const switches = useSyncExternalStore(controls.onChange, controls.get);

  const toggle = (
    name: "airplaneMode" | "camera" | "microphone" | "locationOn",
    label: string,
  ): ReactElement => (
    <label>
      <input
        type="checkbox"
        checked={switches[name]}
        onChange={(event) => controls.set({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );

  const permission = (value: Switches["locationPermission"], label: string): ReactElement => (
    <label>
      <input
        type="radio"
        checked={switches.locationPermission === value}
        onChange={() => controls.set({ locationPermission: value })}
      />
      {label}
    </label>
  );

  const figure = (name: "lat" | "lng" | "accuracy", label: string): ReactElement => (
    <label>
      {label}
      <input
        type="number"
        step="any"
        defaultValue={switches[name]}
        onChange={(event) => controls.set({ [name]: Number(event.target.value) })}
      />
    </label>
  );

  return (
    <nav className="dev-bar" aria-label="Preview controls">
      <strong>Phone {phone}</strong>
      {toggle("airplaneMode", "Airplane mode")}
      <details>
        <summary>Sensors</summary>
        <div>
          {toggle("camera", "Camera allowed")}
          {toggle("microphone", "Microphone allowed")}
          <hr />
          {permission("granted", "Location allowed")}
          {permission("denied", "Location denied")}
          {permission("undetermined", "Location not yet asked for")}
          <hr />
          {toggle("locationOn", "Location switched on")}
          {figure("lat", "Latitude")}
          {figure("lng", "Longitude")}
          {figure("accuracy", "Accuracy in metres")}
        </div>
      </details>
      <button onClick={openAnotherPhone}>Second phone</button>
    </nav>
  );
}
