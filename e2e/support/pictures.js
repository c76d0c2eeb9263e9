import sharp from 'sharp';

const GUTTER = 12;

/** Screenshots of one size in a row, as a sharp image. */
export const sideBySide = (pictures, { width, height }) =>
  sharp({
    create: {
      width: pictures.length * (width + GUTTER) - GUTTER,
      height,
      channels: 3,
      background: 'gray',
    },
  }).composite(
    pictures.map((input, index) => ({
      input,
      left: index * (width + GUTTER),
      top: 0,
    })),
  );
