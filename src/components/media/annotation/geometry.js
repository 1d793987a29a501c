const COORDINATE_PRECISION = 10_000;

/** Returns the largest size with the shape of `image` that fits in `bounds`. */
export const fitSize = (image, bounds) => {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return { width: image.width * scale, height: image.height * scale };
};

const toFraction = (position, length) =>
  Math.round(
    Math.min(Math.max(position / length, 0), 1) * COORDINATE_PRECISION,
  ) / COORDINATE_PRECISION;

/** Converts a touch on an image of `size` to `[x, y]` fractions, which hold on any screen. */
export const normalizePoint = ({ x, y }, size) => [
  toFraction(x, size.width),
  toFraction(y, size.height),
];

/** The first point is repeated, so that a tap draws a dot. */
export const buildPathData = (points, { width, height }) =>
  `M${[points[0], ...points]
    .map(([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`)
    .join('L')}`;
