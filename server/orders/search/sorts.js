// Each sort finds the first `count` orders after a cursor, as `{ id, metres }`, and says what a cursor holds.
import { closenessAt } from './sites.js';

const findNewest = (
  segments,
  { slotsIn, ruler },
  { count, after: [afterId = Infinity] },
) => {
  const hits = [];
  for (const segment of segments.filter(({ firstId }) => firstId < afterId)) {
    for (const slot of slotsIn(segment)) {
      const id = segment.firstId + slot;
      if (id >= afterId) continue;
      hits.push({ id, metres: ruler?.metres(segment.site[slot]) });
      if (hits.length === count) return hits;
    }
  }
  return hits;
};

// Orders arrive newest first, so of two at one distance the later loses. Once the page is full, its last order
// bounds how far the older segments are searched.
const findNearest = (
  segments,
  { slotsIn, ruler },
  { count, after: [afterMetres = -1, afterId = 0] },
) => {
  const hits = [];
  const alreadySent = closenessAt(afterMetres - 1);
  let last;
  for (const segment of segments) {
    const slots = slotsIn(segment, afterMetres, last && last.metres - 1);
    for (let i = 0; i < slots.length; i++) {
      const site = segment.site[slots[i]];
      const closeness = ruler.closeness(site);
      if ((last && closeness <= last.closeness) || closeness > alreadySent)
        continue;
      const id = segment.firstId + slots[i];
      const metres = ruler.metres(site);
      if (metres < afterMetres || (metres === afterMetres && id >= afterId))
        continue;
      const place = hits.findLastIndex(hit => hit.metres <= metres) + 1;
      hits.splice(place, 0, { id, metres, closeness });
      if (hits.length > count) hits.pop();
      last = hits[count - 1];
    }
  }
  return hits;
};

export const SORTS = {
  newest: { find: findNewest, cursor: ['id'] },
  nearest: { find: findNearest, cursor: ['metres', 'id'] },
};
