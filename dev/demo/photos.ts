import sharp from "sharp";

export type Surface = "wall" | "tiles" | "door";

const SURFACES: Record<Surface, string> = {
  wall: `<rect width="1200" height="900" fill="#e4dfd3"/><rect width="150" height="760" fill="#d2cbbb"/>
    <rect y="740" width="1200" height="40" fill="#f7f6f2"/><rect y="780" width="1200" height="120" fill="#b8956a"/>
    <rect x="950" y="560" width="80" height="80" rx="8" fill="#f7f6f2"/>`,
  tiles: `<pattern id="tile" width="300" height="300" patternUnits="userSpaceOnUse" x="150" y="250">
    <rect width="300" height="300" fill="#f1f3f3"/><rect x="5" y="5" width="290" height="290" fill="#c9d7db"/></pattern>
    <rect width="1200" height="900" fill="url(#tile)"/><rect y="770" width="1200" height="130" fill="#eceeee"/>`,
  door: `<rect width="1200" height="900" fill="#e4dfd3"/><rect x="230" width="740" height="900" fill="#f7f6f2"/>
    <rect x="280" width="640" height="900" fill="#c8a479"/><rect x="770" y="640" width="120" height="22" rx="11" fill="#8b9096"/>`,
};

const FLAW = `<path d="M490 280l50 60 30 5 25 65 50 30 20 55 50 25M595 410l45-45 40 5M570 345l-45 60"
  fill="none" stroke="#55524c" stroke-width="6" stroke-linejoin="round"/>`;

/** A drawn picture that stands in for a site photo. A flaw lies a little above its middle. */
export function drawnPhoto(surface: Surface, { hasFlaw }: { hasFlaw: boolean }): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${SURFACES[surface]}${hasFlaw ? FLAW : ""}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
