import { cantonByCode, CANTONS } from '@feria/domain/places';
import fc from 'fast-check';
import { MARKER_RADIUS, placeLabels } from './labels';
import { placeMarkers } from './markers';
import { fitTo, zoomed } from './viewport';

const SIZE = { width: 326, height: 380 };

const mapOf = (towns, zoom = 1) => {
  const viewport = zoomed(fitTo(towns, SIZE), zoom);
  const cantons = towns.map(({ code }) => ({ canton: code, count: 2 }));
  const markers = placeMarkers({ cantons, pins: [] }, viewport, SIZE);
  return { markers, labels: placeLabels(markers, viewport, SIZE) };
};

const edgesOf = ({ x, y, width = 2 * MARKER_RADIUS, height = width }) => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

const meet = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

test('no name covers another name or a marker', () =>
  fc.assert(
    fc.property(
      fc.subarray(CANTONS, { minLength: 1 }),
      fc.constantFrom(1, 3, 9),
      (towns, zoom) => {
        const { markers, labels } = mapOf(towns, zoom);
        const boxes = [...labels, ...markers].map(edgesOf);
        const covered = labels.filter((_label, index) =>
          boxes.slice(index + 1).some(other => meet(boxes[index], other)),
        );
        expect(covered).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 40 },
  ));

test('a marker with room is named, and so are towns around it', () => {
  const [marker, ...towns] = mapOf([cantonByCode('1101')]).labels;
  expect(marker.text).toBe('Loja');
  expect(towns.map(({ text }) => text)).toContain('Zamora');
});
