import { personSchema } from '../accounts/people.js';
import { cardSchema } from '../orders/cards.js';
import {
  arrayOf,
  boolean,
  id,
  instant,
  integer,
  nullable,
  object,
  oneOf,
  string,
} from '../platform/http/schemas.js';
import { TARGET_TYPES } from './commentQueries.js';

export const postSchema = object({
  type: oneOf(['post']),
  id,
  authorId: id,
  author: personSchema,
  text: string,
  photos: arrayOf(string),
  cropId: nullable(string),
  isNews: { ...boolean, description: 'Only while its author is press' },
  isLiked: { ...boolean, description: 'By the caller' },
  likeCount: integer,
  commentCount: integer,
  status: oneOf(['visible', 'hidden']),
  createdAt: instant,
});

// One object with the fields of both: a union would have every item validated as it is written.
export const feedItemSchema = {
  ...object({
    ...cardSchema.properties,
    ...postSchema.properties,
    type: oneOf(['order', 'post']),
    status: string,
  }),
  description: "An order's card or a post, as `type` says",
};

export const commentTarget = { targetType: oneOf(TARGET_TYPES), targetId: id };

export const commentSchema = object({
  id,
  ...commentTarget,
  authorId: nullable(id),
  author: nullable(personSchema),
  text: string,
  createdAt: instant,
});
