import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006';

const escape = text => text.replace(/[&<>"]/g, c => `&#${c.charCodeAt(0)};`);

const reference = (column, line) =>
  `${String.fromCharCode(65 + column)}${line}`;

function* sheetXml(rows, indexOf) {
  let xml = '<worksheet><sheetData>';
  let line = 0;
  for (const cells of rows) {
    xml += `<row r="${++line}">`;
    cells.forEach((cell, column) => {
      if (cell === '') return;
      const [type, value] =
        typeof cell === 'number' ? ['', cell] : [' t="s"', indexOf(cell)];
      xml += `<c r="${reference(column, line)}" s="1"${type}><v>${value}</v></c>`;
    });
    xml += '</row>';
    if (line % 500 > 0) continue;
    yield xml;
    xml = '';
  }
  yield `${xml}</sheetData></worksheet>`;
}

/** A stream of an .xlsx file. `sheets` maps a sheet's name to its rows, each of up to 26 texts and numbers. */
export const workbook = sheets => {
  const zip = new ZipFile();
  const add = (name, write) =>
    zip.addReadStreamLazy(`xl/${name}`, done =>
      done(null, Readable.from(write())),
    );
  const names = Object.keys(sheets);
  const strings = new Map();
  const indexOf = text =>
    strings.get(text) ?? strings.set(text, strings.size).get(text);

  const link = (id, type) =>
    `<Relationship Id="${id}" Type="${OFFICE}/relationships/${type}" Target="${id}.xml"/>`;
  add('workbook.xml', () => [
    `<workbook xmlns:r="${OFFICE}/relationships"><sheets>`,
    ...names.map((name, at) => `<sheet name="${escape(name)}" r:id="s${at}"/>`),
    '</sheets></workbook>',
  ]);
  add('_rels/workbook.xml.rels', () => [
    '<Relationships>',
    ...names.map((_, at) => link(`s${at}`, 'worksheet')),
    link('strings', 'sharedStrings'),
    '</Relationships>',
  ]);
  names.forEach((name, at) =>
    add(`s${at}.xml`, () => sheetXml(sheets[name], indexOf)),
  );
  add('strings.xml', () => [
    '<sst>',
    ...[...strings.keys()].map(text => `<si><t>${escape(text)}</t></si>`),
    '</sst>',
  ]);
  zip.end();
  return zip.outputStream;
};
