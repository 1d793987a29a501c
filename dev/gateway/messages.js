/** Request paths and bodies, as each kind of gateway sends them. */

function buildThingsStackRequest(deviceId, decodedPayload) {
  return {
    path: '/ingest/things-stack',
    body: {
      end_device_ids: { dev_eui: deviceId.toUpperCase(), dev_addr: '260B1C4D' },
      received_at: new Date().toISOString(),
      uplink_message: {
        f_port: 85,
        f_cnt: Date.now() % 65536,
        decoded_payload: decodedPayload,
      },
    },
  };
}

function buildChirpStackRequest(deviceId, decodedPayload) {
  return {
    path: '/ingest/chirpstack?event=up',
    body: {
      time: new Date().toISOString(),
      deviceInfo: { devEui: deviceId.toLowerCase() },
      devAddr: '01a4c2f7',
      fPort: 85,
      fCnt: Date.now() % 65536,
      object: decodedPayload,
    },
  };
}

function buildEnOceanRequest(deviceId, data) {
  return {
    path: '/ingest/enocean',
    body: { raw: { sender: deviceId.toLowerCase(), data, status: '30' } },
  };
}

function buildEventRequest(deviceId, fields) {
  return { path: '/ingest/events', body: { deviceId, ...fields } };
}

const PRESS_BUILDERS = {
  kinbell: id => buildEventRequest(id, { event: 'press' }),
  'things-stack': id => buildThingsStackRequest(id, { press: 'short' }),
  chirpstack: id => buildChirpStackRequest(id, { press: 'short' }),
  enocean: id => buildEnOceanRequest(id, 'f630'),
};

module.exports = { buildEventRequest, PRESS_BUILDERS };
