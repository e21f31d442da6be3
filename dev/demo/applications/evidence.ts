import { storeUpload } from '@halal/server/features/uploads/service';
import type { Context } from '@halal/server/infrastructure/context';
import sharp from 'sharp';

const PLACEHOLDER_LINE_WIDTHS = [560, 520, 560, 380, 560, 540, 300];

function drawDocument(title: string, businessName: string): string {
  const placeholderLines = PLACEHOLDER_LINE_WIDTHS.map(
    (width, index) => `<rect x="120" y="${430 + index * 44}" width="${width}" height="14" rx="7" fill="#E6E2D8"/>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="1100" font-family="sans-serif" text-anchor="middle">
      <rect width="800" height="1100" fill="#FFFEFA"/>
      <rect x="40" y="40" width="720" height="1020" fill="none" stroke="#0B6652" stroke-width="6"/>
      <text x="400" y="220" font-size="48" font-weight="bold" fill="#0B6652">${title}</text>
      <text x="400" y="320" font-size="34" fill="#14201C">${businessName.replaceAll('&', '&amp;')}</text>
      ${placeholderLines.join('')}
      <circle cx="600" cy="860" r="70" fill="none" stroke="#E5AC3A" stroke-width="10"/>
      <text x="400" y="1010" font-size="24" fill="#59655F">Fictional document, generated as demo data</text>
    </svg>`;
}

/** Stores a generated document as an upload of `userId`, and returns its path. */
export async function createDemoEvidence(
  context: Context,
  userId: string,
  title: string,
  businessName: string,
): Promise<string> {
  const content = await sharp(Buffer.from(drawDocument(title, businessName)))
    .jpeg()
    .toBuffer();
  return storeUpload(context, { userId, purpose: 'evidence', content });
}
