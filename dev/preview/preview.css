html,
body {
  height: 100%;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
#root {
  display: flex;
  flex: 1;
  min-height: 0;
  isolation: isolate;
}
#root:empty {
  display: none;
}
#shell {
  display: contents;
}
#shell,
.system-dialog {
  font:
    13px system-ui,
    sans-serif;
}
#shell button,
.system-dialog button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dev-bar {
  position: relative;
  z-index: 1;
  display: flex;
  flex: 0 0 32px;
  align-items: center;
  justify-content: center;
  gap: clamp(8px, 2.5vw, 28px);
  background: #111827;
  color: #e5e7eb;
  font-size: 12px;
  white-space: nowrap;
}
.dev-bar label,
.dev-bar summary {
  cursor: pointer;
}
.dev-bar label {
  display: flex;
  align-items: center;
  gap: 4px;
}
.dev-bar details > div {
  position: absolute;
  top: 100%;
  left: calc(50% - 144px);
  display: grid;
  gap: 8px;
  width: 256px;
  padding: 16px;
  border-radius: 0 0 8px 8px;
  background: #111827;
}
.dev-bar hr {
  width: 100%;
  margin: 2px 0;
  border: 0;
  border-top: 1px solid #374151;
}
.dev-bar input[type="number"] {
  width: 90px;
  margin-left: auto;
}

.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 0;
  padding: 12px 12px 8px;
  background: #e2e5ea;
}
.stage iframe {
  flex: 1;
  min-height: 0;
  max-width: calc(100% - 16px);
  border: 8px solid #111827;
  border-radius: 28px;
  background: white;
}
#shell .stage button {
  padding: 4px 12px;
  border-radius: 12px;
  color: #374151;
}
#shell .stage button[aria-pressed="true"] {
  background: white;
}

/* The delay keeps the notice from flashing while a reload waits for the page before it. */
.notice {
  margin: auto;
  padding: 24px;
  font-size: 16px;
  text-align: center;
  animation: appear 0s 1s backwards;
}
#shell .notice button {
  padding: 0;
  color: #1e40af;
  text-decoration: underline;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}

.system-dialog {
  min-width: 240px;
  max-width: none;
  padding: 16px;
  border: 0;
  border-radius: 16px;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
.system-dialog h2 {
  contain: inline-size;
  margin: 0 0 12px;
  overflow: hidden;
  font-size: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.system-dialog input {
  box-sizing: border-box;
  width: 100%;
  padding: 10px;
  font: inherit;
  font-size: 16px;
}
.system-dialog iframe {
  display: block;
  border: 1px solid #d1d5db;
}
.system-dialog footer {
  margin-top: 8px;
  color: #1e40af;
  font-size: 16px;
  text-align: right;
}
.system-dialog button {
  min-width: 64px;
  height: 44px;
}

.fills-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: cover;
  isolation: isolate;
}
.map.leaflet-container {
  background: #eef0f3;
}
