// A weight is a font file of its own, because Android cannot pick one from a bundled family.
export const FONTS = {
  regular: 'NunitoSans-Regular',
  bold: 'NunitoSans-Bold',
  heavy: 'NunitoSans-ExtraBold',
};

const type = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  hero: type(FONTS.heavy, 34, 42),
  title: type(FONTS.heavy, 22, 28),
  price: type(FONTS.heavy, 20, 26),
  heading: type(FONTS.bold, 17, 23),
  strong: type(FONTS.bold, 16, 22),
  body: type(FONTS.regular, 16, 22),
  label: type(FONTS.bold, 14, 19),
  caption: type(FONTS.regular, 14, 19),
  badge: type(FONTS.bold, 13, 17),
};

export const RADIUS = {
  header: 28,
  card: 20,
  field: 16,
  tile: 12,
  badge: 8,
  pill: 999,
};

export const SPACE = { page: 16, gap: 12 };

/** The least height of anything that can be tapped. */
export const TOUCH = 44;

/** How far text may grow where it cannot scroll or wrap: in a header, on a chart or a map. */
export const MAX_TEXT_SCALE = 1.3;

/** The app's width in a wide window. */
export const MAX_WIDTH = 480;
