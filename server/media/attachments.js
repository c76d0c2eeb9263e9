import { photoName } from '@feria/domain/photos';
import { invalid } from '../platform/errors.js';
import {
  deleteUses,
  holdPhotos,
  insertUses,
  markUsesHidden,
  releaseUnused,
} from './queries.js';

const problemWith = (photo, userId) => {
  if (!photo) return 'photo_gone';
  return photo.ownerId === userId ? null : 'photo_not_yours';
};

/**
 * Makes `urls` the photos of an order, post or user; `[]` detaches them all. Each must be an upload of `userId`, or
 * `field` gets the error. A photo that is left with no use stops being served, and the next sweep removes it.
 */
export const setPhotos = async (
  tx,
  { userId, targetType, targetId, urls, field = 'photos' },
) => {
  const target = { targetType, targetId };
  const names = [...new Set(urls.map(photoName))];
  if (names.includes(null)) throw invalid({ [field]: 'photo_not_yours' });

  const former = (await deleteUses(tx, target)).map(use => use.name);
  if (names.length + former.length === 0) return;
  const held = await holdPhotos(tx, [...names, ...former]);
  for (const name of names) {
    const photo = held.find(each => each.name === name);
    const problem = problemWith(photo, userId);
    if (problem) throw invalid({ [field]: problem });
  }
  if (names.length > 0) await insertUses(tx, target, names);
  if (former.length > 0) await releaseUnused(tx, former);
};

export const setPhotosHidden = (tx, { hidden, ...target }) =>
  markUsesHidden(tx, target, hidden);
