import axios from 'axios';
import demoDevices from '../demoDevices.json';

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

async function postButtonPress() {
  const status = document.getElementById('press-status');
  const button = demoDevices.devices.find(
    ({ patient, type }) => patient === 'haru' && type === 'pushButton',
  );
  try {
    await axios.post(
      '/ingest/events',
      {
        deviceId: button.externalId,
        event: 'press',
        eventId: crypto.randomUUID(),
      },
      { headers: { Authorization: `Bearer ${demoDevices.gatewayKey}` } },
    );
    status.textContent = `The gateway reported a press at ${new Date().toLocaleTimeString()}.`;
  } catch (error) {
    status.textContent = `The press failed: ${error.response?.data.message ?? error.message}`;
  }
}

document
  .getElementById('press-button')
  .addEventListener('click', postButtonPress);
scaleDevicesToWindow();
window.addEventListener('resize', scaleDevicesToWindow);
