import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@feria/domain/time';
import { importFile } from './import/importFile.js';
import { lastDownload, saveDownload } from './import/queries.js';
import { MAX_FILE_BYTES } from './import/rows.js';
import { download } from './syncDownload.js';

// Enough for 41 MB at 50 KB a second.
const TIMEOUT_MS = 15 * MINUTE;
const MAX_PAGE_BYTES = 10 * 1024 * 1024;

/** A source is a file at `url` or, when it has a `link`, the file that the page at `url` links to. */
export const priceSources = ({ sipaUrl, pinkSheetPageUrl }) => [
  {
    name: 'SIPA farm gate',
    url: `${sipaUrl}/precios-productor-ponderado.xlsx`,
  },
  {
    name: 'SIPA wholesale',
    url: `${sipaUrl}/precios-mercados-mayoristas-bodegas-comerciales.xlsx`,
  },
  {
    name: 'Pink Sheet',
    url: pinkSheetPageUrl,
    link: /href=["']([^"'<>]*CMO-Historical-Data-Monthly\.xlsx[^"'<>]*)/i,
  },
];

const addressOf = async ({ url, link }, timeoutMs) => {
  if (!link) return url;
  const page = await download(url, { timeoutMs, maxBytes: MAX_PAGE_BYTES });
  const [, href] = link.exec(await text(page.body)) ?? [];
  if (!href) throw new Error(`${url} no longer links to the file`);
  return new URL(href.replaceAll('&amp;', '&'), url).href;
};

const importBytes = async (context, bytes, options) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'feria-sync-'));
  try {
    const file = path.join(folder, 'download');
    await writeFile(file, bytes);
    return await importFile(context, file, options);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};

/** Downloads and imports one source. Returns the import's result, or null when the publisher's file is the same. */
export const syncSource = async (
  context,
  source,
  { onProgress = () => {}, timeoutMs = TIMEOUT_MS } = {},
) => {
  const url = await addressOf(source, timeoutMs);
  const file = await download(url, {
    timeoutMs,
    maxBytes: MAX_FILE_BYTES,
    unless: await lastDownload(context.db, url),
  });
  if (!file) return null;
  onProgress('downloading');
  const result = await importBytes(context, file.body, { onProgress });
  // Only now, so that a file which failed is fetched again next time.
  await saveDownload(context.db, { url, ...file.validators });
  return result;
};
