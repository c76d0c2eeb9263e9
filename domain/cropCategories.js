/** The catalogue's categories, in the order that they are offered. The app translates them. */
export const CROP_CATEGORIES = [
  'cacao_coffee',
  'bananas',
  'grains',
  'tubers',
  'vegetables',
  'fruits',
  'industrial',
];
