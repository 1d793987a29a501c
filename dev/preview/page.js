const DEVICES_SIZE = { width: 960 + 2 * 390, height: 844 };
/** The space that the header, captions, bezels and gaps take at any scale. */
const MARGIN_SIZE = { width: 150, height: 152 };

function scaleDevicesToWindow() {
  const scale = Math.min(
    1,
    (window.innerWidth - MARGIN_SIZE.width) / DEVICES_SIZE.width,
    (window.innerHeight - MARGIN_SIZE.height) / DEVICES_SIZE.height,
  );
  document.body.style.setProperty('--scale', scale);
}

scaleDevicesToWindow();
window.addEventListener('resize', scaleDevicesToWindow);
