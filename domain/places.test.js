import assert from 'node:assert/strict';
import test from 'node:test';
import {
  needsSharedFiles,
  readSharedCsv,
} from '../server/testing/sharedFiles.js';
import {
  cantonByCode,
  CANTONS,
  cantonsOf,
  namesOf,
  placeName,
  provinceByCode,
  PROVINCES,
  searchPlaces,
} from './places.js';
import { isInEcuador, nearestCantons, roundPosition } from './positions.js';

const names = places => places.map(place => place.name);

test('the list agrees with cantons.csv', needsSharedFiles, () => {
  for (const row of readSharedCsv('ecuador/cantons.csv')) {
    const canton = cantonByCode(row.canton_code);
    assert.deepEqual(
      [
        provinceByCode(canton.province).name,
        canton.name,
        canton.seat,
        canton.lat,
        canton.lng,
      ],
      [row.province, row.canton, row.seat, Number(row.lat), Number(row.lng)],
    );
    for (const alias of row.aliases.split('|').filter(Boolean))
      assert.ok(namesOf(canton).includes(alias), alias);
  }
});

test('there are 24 provinces and 222 cantons, each in a province and in Ecuador', () => {
  assert.equal(PROVINCES.length, 24);
  assert.equal(PROVINCES.flatMap(({ code }) => cantonsOf(code)).length, 222);
  assert.deepEqual(
    CANTONS.filter(canton => !isInEcuador(roundPosition(canton))),
    [],
  );
});

test('a canton is found by its name, seat or alias, whatever the accents and spaces', () => {
  const cases = {
    SANGOLQUI: 'Rumiñahui',
    coca: 'Francisco de Orellana',
    'bucay ': 'General Antonio Elizalde',
    lamana: 'La Maná',
    quito: 'Quito',
    baba: 'Baba',
  };
  for (const [typed, name] of Object.entries(cases))
    assert.equal(searchPlaces(typed)[0].name, name);
  assert.deepEqual(names(searchPlaces('rios', PROVINCES)), ['Los Ríos']);
  assert.deepEqual(searchPlaces('', cantonsOf('20')), cantonsOf('20'));
  assert.deepEqual(searchPlaces('lima'), []);
});

test('cantons that share a name are told apart by their province', () => {
  assert.deepEqual(
    searchPlaces('olmedo').map(({ code }) => placeName(code)),
    ['Olmedo, Loja', 'Olmedo, Manabí'],
  );
});

test('towns across the border are outside Ecuador', () => {
  const towns = {
    Tumbes: [-3.57, -80.45],
    Pasto: [1.21, -77.28],
    Tumaco: [1.8, -78.76],
    'San Ignacio': [-5.15, -79],
    Andoas: [-2.9, -76.4],
    nowhere: [0, 0],
    swapped: [-79.46, -1.03],
  };
  for (const [town, [lat, lng]] of Object.entries(towns))
    assert.equal(isInEcuador({ lat, lng }), false, town);
});

test('a position is rounded to 0.01°, and suggests the nearest cantons', () => {
  const position = roundPosition({ lat: -1.034_99, lng: -79.455 });
  assert.deepEqual(position, { lat: -1.03, lng: -79.46 });
  assert.deepEqual(names(nearestCantons(position, 2)), ['Quevedo', 'Valencia']);
});
