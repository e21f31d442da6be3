import sharp from 'sharp';

const ASSET_DIRECTORY = 'apps/mobile/assets';
const BRAND_COLOR = '#0B5D4B';
const GOLD_COLOR = '#F2C260';

/** The eight-pointed star with a map pin cut out of it, centered on the origin, about 200 units wide. */
function drawMark(color: string): string {
  return `
    <mask id="mark">
      <rect x="-72" y="-72" width="144" height="144" rx="10" fill="white"/>
      <rect x="-72" y="-72" width="144" height="144" rx="10" fill="white" transform="rotate(45)"/>
      <path d="M0 54C-16 38-40 14-40-10a40 40 0 0 1 80 0C40 14 16 38 0 54Z" fill="black"/>
      <path d="M-17-9-5 3 18-21" fill="none" stroke="white" stroke-width="10" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <rect x="-110" y="-110" width="220" height="220" fill="${color}" mask="url(#mark)"/>`;
}

async function writeIcon(
  name: string,
  sizePixels: number,
  viewSize: number,
  color: string,
  background?: string,
): Promise<void> {
  const viewBox = `${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">${drawMark(color)}</svg>`;
  const image = sharp(Buffer.from(svg));
  await (background ? image.flatten({ background }) : image).png().toFile(`${ASSET_DIRECTORY}/${name}.png`);
}

await writeIcon('icon', 1024, 270, GOLD_COLOR, BRAND_COLOR);
await writeIcon('icon-foreground', 1024, 380, GOLD_COLOR);
await writeIcon('notification-icon', 96, 210, 'white');
