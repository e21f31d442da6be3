import type { FileSource, PickResult, SharedFile } from '@halal/mobile/src/device/services.ts';

export function pickBrowserFile(source: FileSource): Promise<PickResult> {
  const mimeType = source === 'document' ? 'application/pdf' : 'image/jpeg';
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: source === 'document' ? mimeType : 'image/*',
  });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ status: 'canceled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { status: 'picked', file: { uri: URL.createObjectURL(file), name: file.name, mimeType } }
          : { status: 'canceled' },
      );
    });
    input.click();
  });
}

export async function downloadBrowserFile({ name, mimeType, content, encoding }: SharedFile): Promise<void> {
  const href =
    encoding === 'base64' ? `data:${mimeType};base64,${content}` : `data:${mimeType},${encodeURIComponent(content)}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function printBrowserHtml(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
