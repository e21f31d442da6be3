import { importFile } from '@halal/server/features/imports/import-file';

/** Imports `content`, which is text, bytes or a GeoJSON object. Takes the options of the command. */
export function importContent(server, content, { fileName = 'listings.csv', isDryRun = false, ...options } = {}) {
  const isJson = typeof content !== 'string' && !Buffer.isBuffer(content);
  return importFile(server.database, {
    fileName,
    content: Buffer.from(isJson ? JSON.stringify(content) : content),
    options,
    isDryRun,
    now: server.clock.now(),
    onProgress: () => {},
  });
}
