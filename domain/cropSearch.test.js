import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCropSearch } from './cropSearch.js';

const SEEDED = { seed: 593 };

const CROPS = [
  ['Arroz en cáscara', 'Paddy rice'],
  ['Brócoli', 'Broccoli'],
  ['Cacao CCN-51', 'CCN-51 cocoa'],
  ['Cebolla perla', 'White onion'],
  ['Espinaca', 'Spinach'],
  ['Limón sutil', 'Key lime'],
  ['Maracuyá', 'Passion fruit'],
  ['Papaya', 'Papaya'],
  ['Papa superchola', 'Superchola potato', 'patata'],
  ['Piña nacional', 'Pineapple'],
].map(([nameEs, nameEn, ...aliases]) => ({ nameEs, nameEn, aliases }));

const search = createCropSearch(CROPS, 'es');
const namesFor = text => search(text).map(crop => crop.nameEs);

const FOUND = {
  BROCOLI: ['Brócoli'],
  pina: ['Piña nacional', 'Espinaca'],
  'limón ': ['Limón sutil'],
  superchola: ['Papa superchola'],
  'Súper  Chola': ['Papa superchola'],
  papa: ['Papa superchola', 'Papaya'],
  papas: ['Papa superchola'],
  limones: ['Limón sutil'],
  patata: ['Papa superchola'],
  potato: ['Papa superchola'],
  ccn51: ['Cacao CCN-51'],
  'cascara arroz': ['Arroz en cáscara'],
  sebolla: ['Cebolla perla'],
  arros: ['Arroz en cáscara'],
  'papa chola': ['Papa superchola'],
  'arroz de cascara': ['Arroz en cáscara'],
  tractor: [],
};

for (const [text, names] of Object.entries(FOUND)) {
  test(`"${text}" finds ${names.join(', then ') || 'nothing'}`, () => {
    assert.deepEqual(namesFor(text), names);
  });
}

test('a search with no letters lists every crop', () => {
  assert.deepEqual(search(' ¿? '), CROPS);
});

test("a match in the reader's language comes before one in the other", () => {
  assert.deepEqual(namesFor('pa').slice(0, 2), ['Papaya', 'Papa superchola']);
  assert.equal(createCropSearch(CROPS, 'en')('pa')[0].nameEn, 'Paddy rice');
});

test('a crop stays found while any of its names is typed, in any case and spacing', () => {
  const spelling = fc.constantFrom(
    name => name.toUpperCase(),
    name => name.normalize('NFD'),
    name => ` ${name.replaceAll(' ', '   ')} `,
    name => name.replaceAll(' ', ''),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...CROPS),
      spelling,
      fc.nat(20),
      (crop, spell, length) => {
        for (const name of [crop.nameEs, crop.nameEn, ...crop.aliases]) {
          assert.ok(search(spell(name.slice(0, length))).includes(crop));
          assert.equal(search(spell(name))[0], crop);
        }
      },
    ),
    SEEDED,
  );
});
