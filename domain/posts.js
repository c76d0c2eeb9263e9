import { characterCount } from './text.js';

export const POST_LIMITS = { characters: 2000, photos: 4, perDay: 20 };
export const COMMENT_LIMITS = { characters: 500, perDay: 100 };

export const FEED_TABS = ['all', 'orders', 'posts', 'news'];

const validateText = (text, limit, tooLong) => {
  const length = characterCount(text.trim());
  if (length === 0) return { text: 'text_empty' };
  return length > limit ? { text: tooLong } : {};
};

export const validatePost = ({ text, photos = [] }) => ({
  ...validateText(text, POST_LIMITS.characters, 'post_too_long'),
  ...(photos.length > POST_LIMITS.photos && { photos: 'post_too_many_photos' }),
});

export const validateComment = ({ text }) =>
  validateText(text, COMMENT_LIMITS.characters, 'comment_too_long');
