import { randomBytes, randomUUID } from 'node:crypto';

/** Creates a gateway key, and returns a client that posts events with it. */
export async function createGateway(admin, label = 'Hall receiver') {
  const { key, secret } = await admin.api.post('/gateway-keys', { label });
  const headers = { Authorization: `Bearer ${secret}` };
  return {
    key,
    postEvent: event => admin.api.post('/ingest/events', event, { headers }),
  };
}

/** Adds a device. Without `gateway`, it gets a gateway key of its own. */
export async function addDevice(admin, patient, { gateway, ...fields }) {
  const device = await admin.api.post('/devices', {
    patientId: patient.id,
    externalId: randomBytes(8).toString('hex'),
    ...fields,
  });
  const { postEvent } = gateway ?? (await createGateway(admin));
  return {
    ...device,
    postEvent: event => postEvent({ deviceId: device.externalId, ...event }),
  };
}

/** Adds a push button, or a nurse-call button if `options.type` says so. */
export async function addButton(admin, patient, options) {
  const button = await addDevice(admin, patient, {
    type: 'pushButton',
    label: 'Bedroom button',
    ...options,
  });
  return {
    ...button,
    press: () => button.postEvent({ event: 'press', eventId: randomUUID() }),
  };
}
