import { expect, test } from "vitest";
import { html } from "./html";

test("what a person typed stays text", () => {
  expect(html`<p>${`<b>"R&D's"`}</p>`.markup).toBe("<p>&#60;b&#62;&#34;R&#38;D&#39;s&#34;</p>");
});

test("nested templates are escaped only once", () => {
  const names = ["A&B", "C"].map((name) => html`<b>${name}</b>`);

  expect(html`<p>${names}</p>`.markup).toBe("<p><b>A&#38;B</b><b>C</b></p>");
});

test("an absent part leaves nothing", () => {
  expect(html`<p>${null}${undefined}${false}</p>`.markup).toBe("<p></p>");
});

test("zero is written", () => {
  expect(html`<p>${0}</p>`.markup).toBe("<p>0</p>");
});
