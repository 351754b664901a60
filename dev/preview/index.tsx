import "@expo/metro-runtime";
import { Root } from "@plumbmark/mobile/src/Root";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { browserDevice } from "./device/browserDevice";
import "./preview.css";
import { DevBar } from "./shell/DevBar";
import { Frame } from "./shell/Frame";
import { InsecureNotice, PhoneInUseNotice } from "./shell/Notice";
import { claimPhone, isBare, phoneOfTab } from "./shell/tab";
import { controlsOf } from "./switches";

/** A window up to an upright tablet's width is filled. A wider one frames the app. */
const WIDEST_UNFRAMED = 840;

const phone = phoneOfTab();
const controls = controlsOf(phone);
const hasBar = window.parent === window && !isBare();
const shell = createRoot(document.getElementById("shell") ?? document.body);

function showUnderBar(content: ReactNode): void {
  shell.render(
    <>
      {hasBar && <DevBar phone={phone} controls={controls} />}
      {content}
    </>,
  );
}

async function start(): Promise<void> {
  if (!isSecureContext) return showUnderBar(<InsecureNotice />);
  if (hasBar && innerWidth > WIDEST_UNFRAMED) return showUnderBar(<Frame controls={controls} />);

  showUnderBar(<PhoneInUseNotice />);
  await claimPhone(phone);
  showUnderBar(null);
  const device = await browserDevice(phone, controls);
  registerRootComponent(() => <Root device={device} />);
}

window.previewControls = controls;
void start();
