export const SCENE = { width: 2400, height: 1800 };

const TILE = 300;
const FLOOR_TOP = 1500;
const WALL_HUES = [195, 35, 150, 215];

type Pen = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

function fill(
  pen: Pen,
  colour: string | CanvasGradient,
  box: [number, number, number, number],
): void {
  pen.fillStyle = colour;
  pen.fillRect(...box);
}

function drawTiles(pen: Pen, hue: number): void {
  fill(pen, "#f1f0ec", [0, 0, SCENE.width, FLOOR_TOP]);
  for (let y = 0; y < FLOOR_TOP; y += TILE) {
    for (let x = 0; x < SCENE.width; x += TILE) {
      fill(pen, `hsl(${hue} 18% ${74 + Math.random() * 6}%)`, [x + 5, y + 5, TILE - 10, TILE - 10]);
    }
  }
}

function drawCrack(pen: Pen): void {
  let x = 800 + Math.random() * 500;
  pen.beginPath();
  for (let y = 380; y < 1150; y += 30 + Math.random() * 50) {
    x += Math.random() * 110 - 30;
    pen.lineTo(x, y);
  }
  pen.strokeStyle = "#3f3f46";
  pen.lineWidth = 9;
  pen.stroke();
}

/** A tiled wall with a crack in it, a little different each time. */
export function drawScene(pen: Pen): void {
  drawTiles(pen, WALL_HUES[Math.floor(Math.random() * WALL_HUES.length)] ?? 0);
  drawCrack(pen);
  fill(pen, "#8b8378", [0, FLOOR_TOP, SCENE.width, SCENE.height - FLOOR_TOP]);
  fill(pen, "#fafaf9", [0, FLOOR_TOP - 20, SCENE.width, 70]);

  const light = pen.createRadialGradient(900, 500, 300, 1200, 900, 1700);
  light.addColorStop(0, "rgb(255 255 255 / 15%)");
  light.addColorStop(1, "rgb(0 0 0 / 30%)");
  fill(pen, light, [0, 0, SCENE.width, SCENE.height]);
}
