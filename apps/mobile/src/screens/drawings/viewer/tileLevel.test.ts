import { tilesCovering } from "@plumbmark/shared";
import { expect, test } from "vitest";
import { centredOn, middleOf, outlookOf } from "../../../components/zoom/camera";
import { levelFor } from "./tileLevel";

const A0 = { width: 9362, height: 6622 };
const VIEWPORT = { width: 400, height: 600 };

test.each([0.05, 0.1, 0.18, 0.25, 0.36, 0.5, 0.7, 1, 2])(
  "at a scale of %d a phone mounts at most 35 tiles of an A0 sheet",
  (scale) => {
    const outlook = outlookOf(centredOn(middleOf(A0), scale, VIEWPORT), VIEWPORT);

    expect(tilesCovering(A0, levelFor(A0, outlook), outlook).length).toBeLessThanOrEqual(35);
  },
);
