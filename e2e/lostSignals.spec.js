import { answerAsPatient, openPhoneAndTv, startCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { expectMediaBetween } from './support/media';

/** Discards the first description of `type` with audio that `page` sends. Returns a handle to the discarded packets. */
const dropAudioDescription = (page, type) =>
  page.evaluateHandle(descriptionType => {
    const markers = ['"call:signal"', `"type":"${descriptionType}"`, 'm=audio'];
    const droppedPackets = [];
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (packet) {
      if (markers.every(marker => String(packet).includes(marker))) {
        droppedPackets.push(packet);
        WebSocket.prototype.send = send;
      } else {
        send.call(this, packet);
      }
    };
    return droppedPackets;
  }, type);

for (const [type, senderName] of [
  ['offer', 'tv'],
  ['answer', 'phone'],
]) {
  test(`a call has sound although its audio ${type} is lost once`, async ({
    createGroup,
    openDevice,
    t,
  }) => {
    const scenario = await openPhoneAndTv({ createGroup, openDevice });
    const { phone, tv, patients } = scenario;
    const droppedPackets = await dropAudioDescription(
      scenario[senderName],
      type,
    );

    await startCall(phone, patients[0], t);
    await answerAsPatient(tv, t);

    await expectMediaBetween(phone, tv);
    expect(await droppedPackets.jsonValue()).toHaveLength(1);
  });
}
