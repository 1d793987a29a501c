export const SCENE_WIDTH = 640;
export const SCENE_HEIGHT = 480;

const PALETTES = {
  patient: [
    { wall: '#C9B79C', hair: '#ECECEF', skin: '#E9C3A4', clothes: '#7E5C80' },
    { wall: '#9DB5B0', hair: '#D6D0C8', skin: '#F0CDB4', clothes: '#3F5D78' },
    { wall: '#C7B2B2', hair: '#E2E2E2', skin: '#C99670', clothes: '#55704F' },
  ],
  staff: [
    { wall: '#C9D6DF', hair: '#3A2A22', skin: '#E9C3A4', clothes: '#2B8C9E' },
    { wall: '#D5DDC8', hair: '#1F1F26', skin: '#E5BC95', clothes: '#4A5FA5' },
    { wall: '#DDD0DE', hair: '#4A2C1A', skin: '#B9835C', clothes: '#C2604A' },
  ],
};
const FEATURE_COLOR = '#4A3428';
const FURNITURE_COLOR = '#8A6A4F';
const BLINK_INTERVAL_SECONDS = 4;
const BLINK_DURATION_SECONDS = 0.12;

/** Returns the same palette for the same `role` and `name`. */
export function selectPalette(role, name) {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return PALETTES[role][checksum % PALETTES[role].length];
}

function fillEllipse(context, color, [x, y, radiusX, radiusY, rotation = 0]) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fill();
}

function fillRectangle(context, color, [x, y, width, height, radius = 0]) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawRoom(context, palette, seconds) {
  fillRectangle(context, palette.wall, [0, 0, SCENE_WIDTH, SCENE_HEIGHT]);
  fillRectangle(context, '#FFFFFF88', [50, 50, 140, 190, 8]);
  fillRectangle(context, '#DCEEF7', [60, 60, 56, 170, 3]);
  fillRectangle(context, '#DCEEF7', [124, 60, 56, 170, 3]);
  for (const tilt of [-0.6, 0, 0.6]) {
    const rotation = tilt + Math.sin(seconds + tilt) * 0.06;
    fillEllipse(context, '#5C8A62', [540 + tilt * 42, 195, 14, 42, rotation]);
  }
  fillRectangle(context, '#F4EDE4', [516, 226, 48, 44, 8]);
  fillRectangle(context, FURNITURE_COLOR, [480, 270, 160, 10, 4]);
}

function drawHead(context, { hair, skin }, seconds) {
  const isBlinking = seconds % BLINK_INTERVAL_SECONDS < BLINK_DURATION_SECONDS;
  fillEllipse(context, hair, [0, -18, 92, 94]);
  fillEllipse(context, skin, [0, 10, 74, 86]);
  for (const side of [-1, 1]) {
    fillEllipse(context, hair, [side * 36, -58, 52, 26, side * 0.55]);
    fillEllipse(context, FEATURE_COLOR, [side * 28, 4, 6, isBlinking ? 1 : 7]);
    fillEllipse(context, '#E2796B33', [side * 44, 34, 14, 9]);
  }
  context.strokeStyle = FEATURE_COLOR;
  context.lineCap = 'round';
  context.lineWidth = 4;
  context.beginPath();
  context.arc(0, 28, 30, 0.24 * Math.PI, 0.76 * Math.PI);
  context.stroke();
}

function drawPerson(context, palette, seconds) {
  const verticalOffset = Math.sin(seconds * 1.4) * 3;
  fillEllipse(context, palette.clothes, [320, 520 + verticalOffset, 185, 195]);
  fillRectangle(context, palette.skin, [292, 280 + verticalOffset, 56, 72, 26]);
  context.save();
  context.translate(320 + Math.sin(seconds * 0.7) * 4, 222 + verticalOffset);
  context.rotate(Math.sin(seconds * 0.7) * 0.04);
  drawHead(context, palette, seconds);
  context.restore();
}

function drawSofa(context, palette) {
  fillRectangle(context, FURNITURE_COLOR, [0, 410, SCENE_WIDTH, 70]);
  fillRectangle(context, palette.clothes, [180, 260, 280, 140, 28]);
  fillRectangle(context, palette.clothes, [150, 330, 340, 100, 22]);
  fillRectangle(context, '#FFFFFF55', [210, 290, 80, 64, 16]);
}

/** Draws a person for the front camera (`facingMode` 'user') and their room for the back camera. */
export function drawScene(context, { palette, facingMode, seconds }) {
  drawRoom(context, palette, seconds);
  if (facingMode === 'user') {
    drawPerson(context, palette, seconds);
  } else {
    drawSofa(context, palette);
  }
}
