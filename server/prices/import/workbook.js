// The workbook libraries either hold a whole sheet in memory or, when they stream, garble a letter that falls between
// two chunks. A price file needs only its cells' values, which take little to read.
import path from 'node:path/posix';
import { crc32 } from 'node:zlib';
import { Parser } from 'saxen';
import yauzl from 'yauzl';

const MB = 1024 * 1024;
const MAX_SHEET_BYTES = 1500 * MB;
const MAX_OTHER_PART_BYTES = 64 * MB;
const MAX_COLUMNS = 1000;
const BATCH_ROWS = 2000;

const localName = tag => tag.slice(tag.indexOf(':') + 1);

/** Feeds one XML part of the archive to `handlers`, and pauses after each chunk. */
async function* parsePart({ zip, parts }, name, handlers, maxBytes) {
  const entry = parts.get(name);
  if (!entry) throw new Error(`it has no ${name}`);
  if (entry.uncompressedSize > maxBytes)
    throw new Error(`${name} unpacks to more than ${maxBytes / MB} MB`);
  const { open, text = () => {}, close = () => {} } = handlers;
  const parser = new Parser();
  parser.on('openTag', (tag, attributes, decode) =>
    open(localName(tag), attributes, decode),
  );
  parser.on('text', (value, decode) => text(decode(value)));
  parser.on('closeTag', tag => close(localName(tag)));

  let checksum = 0;
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const bytes of await zip.openReadStreamPromise(entry)) {
    checksum = crc32(bytes, checksum);
    parser.write(decoder.decode(bytes, { stream: true }));
    yield;
  }
  if (checksum !== entry.crc32) throw new Error(`${name} fails its checksum`);
  parser.end();
}

const parseWhole = async (archive, name, handlers) => {
  const chunks = parsePart(archive, name, handlers, MAX_OTHER_PART_BYTES);
  while (!(await chunks.next()).done);
};

/** The attributes of each `wanted` element of a part. */
const listElements = async (archive, name, wanted) => {
  const elements = [];
  await parseWhole(archive, name, {
    open: (tag, attributes, decode) => {
      if (tag !== wanted) return;
      const pairs = Object.entries(attributes());
      elements.push(
        Object.fromEntries(pairs.map(([k, v]) => [localName(k), decode(v)])),
      );
    },
  });
  return elements;
};

/** Gathers the text of the `<v>` and `<t>` elements since it was last taken. */
const createValue = () => {
  let value = '';
  let isInside = false;
  return {
    open: tag => (isInside = tag === 'v' || tag === 't'),
    text: text => isInside && (value += text),
    close: () => (isInside = false),
    take: () => {
      const taken = value.trim();
      value = '';
      return taken;
    },
  };
};

const readSharedStrings = async (archive, name) => {
  const strings = [];
  const value = createValue();
  const close = tag =>
    tag === 'si' ? strings.push(value.take()) : value.close();
  await parseWhole(archive, name, { ...value, close });
  return strings;
};

/** The column of a reference such as "AB12", from 0. */
const columnOf = reference => {
  let column = 0;
  for (let at = 0; reference[at] >= 'A'; at++)
    column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
};

const cellValue = (text, type = 'n', strings) => {
  if (text === '') return '';
  if (type === 's') return strings[text] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  return type === 'n' ? Number(text) : text;
};

async function* readRows(archive, name, strings) {
  const rows = [];
  const value = createValue();
  let row = { line: 0 };
  let cell;
  const open = (tag, attributes) => {
    value.open(tag);
    if (tag === 'c') cell = attributes();
    else if (tag === 'row')
      row = { line: Number(attributes().r ?? row.line + 1), cells: [] };
  };
  const close = tag => {
    value.close();
    if (tag === 'row') rows.push(row);
    if (tag !== 'c') return;
    const column = cell.r ? columnOf(cell.r) : row.cells.length;
    const content = cellValue(value.take(), cell.t, strings);
    if (column >= MAX_COLUMNS) return;
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = content;
  };
  const handlers = { open, text: value.text, close };
  const chunks = parsePart(archive, name, handlers, MAX_SHEET_BYTES);
  while (!(await chunks.next()).done)
    if (rows.length >= BATCH_ROWS) yield rows.splice(0);
  yield rows;
}

async function* readSheets(zip) {
  const archive = { zip, parts: new Map() };
  for await (const entry of zip.eachEntry())
    archive.parts.set(entry.fileName, entry);
  const sheets = await listElements(archive, 'xl/workbook.xml', 'sheet');
  const links = await listElements(
    archive,
    'xl/_rels/workbook.xml.rels',
    'Relationship',
  );
  const partOf = link => path.resolve('/xl', link.Target).slice(1);
  const shared = links.find(link => link.Type.endsWith('/sharedStrings'));
  const strings = shared && (await readSharedStrings(archive, partOf(shared)));
  for (const { name: sheet, id } of sheets) {
    const part = partOf(links.find(link => link.Id === id));
    for await (const rows of readRows(archive, part, strings))
      yield { sheet, rows };
  }
}

/** Yields `{ sheet, rows }` in batches, from each sheet of an .xlsx file in turn. */
export async function* readWorkbook(file) {
  let zip;
  try {
    zip = await yauzl.openPromise(file, { autoClose: false });
    yield* readSheets(zip);
  } catch (error) {
    const cause = zip ? `: ${error.message.split('\n')[0]}` : '';
    throw new Error(`it is cut off, damaged or not an .xlsx workbook${cause}`);
  } finally {
    zip?.close();
  }
}
