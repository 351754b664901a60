import type { CameraViewProps } from "@plumbmark/mobile/src/device";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import type { Disk } from "../device/disk";
import { photographScene } from "../device/photos";
import { drawScene, SCENE } from "../device/scene";

function showScene(canvas: HTMLCanvasElement | null): void {
  const pen = canvas?.getContext("2d");
  if (pen) drawScene(pen);
}

export function CameraView({ ref, onReady, disk }: CameraViewProps & { disk: Disk }): ReactElement {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  useImperativeHandle(ref, () => ({ takePhoto: () => photographScene(disk) }), [disk]);

  return <canvas ref={showScene} className="fills-parent" {...SCENE} />;
}
