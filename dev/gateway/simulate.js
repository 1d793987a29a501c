const { parseArgs } = require('node:util');

const { loadSettings } = require('../../scripts/lib/settings');
const { devices, gatewayKey } = require('../demoDevices.json');
const { buildEventRequest, PRESS_BUILDERS } = require('./messages');

const { DEV_HOST, DEV_SERVER_PORT } = loadSettings();

const OPTIONS = {
  format: { type: 'string', default: 'kinbell' },
  url: { type: 'string', default: `http://${DEV_HOST}:${DEV_SERVER_PORT}` },
  key: { type: 'string', default: gatewayKey },
};

const USAGE = `Usage: npm run gateway -- COMMAND [--url URL] [--key KEY]

  press DEVICE_ID [--format ${Object.keys(PRESS_BUILDERS).join('|')}]
  reading DEVICE_ID KIND VALUE [UNIT]
  battery DEVICE_ID PERCENT

Demo devices:
${devices
  .map(
    ({ externalId, label, patient }) =>
      `  ${externalId.padEnd(18)}${label} (${patient})`,
  )
  .join('\n')}`;

function buildRequest([command, deviceId, ...parameters], format) {
  if (
    command === 'press' &&
    deviceId &&
    Object.hasOwn(PRESS_BUILDERS, format)
  ) {
    return PRESS_BUILDERS[format](deviceId);
  }
  if (command === 'reading' && parameters.length >= 2) {
    const [kind, value, unit] = parameters;
    return buildEventRequest(deviceId, { readings: [{ kind, value, unit }] });
  }
  if (command === 'battery' && parameters.length === 1) {
    const [batteryPercent] = parameters;
    return buildEventRequest(deviceId, { event: 'heartbeat', batteryPercent });
  }
  throw new Error(USAGE);
}

async function postMessage() {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const { path, body } = buildRequest(positionals, values.format);
  const response = await fetch(new URL(path, values.url), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${values.key}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  }).catch(cause => {
    throw new Error(`No server answers at ${values.url}.`, { cause });
  });
  console.log(response.status, (await response.text()).trim());
  process.exitCode = response.ok ? 0 : 1;
}

postMessage().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
