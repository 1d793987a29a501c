// A typical phone's pixel density.
const PIXEL_RATIO = 2;

async function loadSvgImage(svg) {
  const markup = new XMLSerializer().serializeToString(svg);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  return image;
}

/** Draws `element` centred on the canvas. Every captured element fills the captured view. */
async function drawElement(context, element) {
  const source =
    element instanceof SVGElement ? await loadSvgImage(element) : element;
  const width = source.videoWidth ?? source.naturalWidth;
  const height = source.videoHeight ?? source.naturalHeight;
  const { canvas } = context;
  const selectScale =
    getComputedStyle(element).objectFit === 'contain' ? Math.min : Math.max;
  const scale = selectScale(canvas.width / width, canvas.height / height);
  context.drawImage(
    source,
    (canvas.width - width * scale) / 2,
    (canvas.height - height * scale) / 2,
    width * scale,
    height * scale,
  );
}

export async function captureView(view) {
  const canvas = new OffscreenCanvas(
    view.offsetWidth * PIXEL_RATIO,
    view.offsetHeight * PIXEL_RATIO,
  );
  const context = canvas.getContext('2d');
  for (const element of view.querySelectorAll('video, img, svg')) {
    await drawElement(context, element);
  }
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return URL.createObjectURL(blob);
}

export const createViewCaptureStandIn = () => ({ captureView });
