import { STABLE_MEDIA_DELAY_MS } from '@controllers/call/callTimers';
import { REPORT_RETRY_DELAY_MS } from '@controllers/call/statusReporter';
import {
  buildCall,
  buildJoinedLeg,
  haru,
  maria,
} from '../../support/callFactories';
import {
  advanceTime,
  connectCall,
  listSentPayloads,
  receiveCall,
  refuseCommand,
  runAction,
} from '../../support/callHarness';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

describe('the connection report', () => {
  it('is not sent for media that fails at once', async () => {
    const { connection } = await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS - 1);

    await runAction(() => connection.setConnectionState('failed'));
    await advanceTime(STABLE_MEDIA_DELAY_MS);

    expect(listSentPayloads('call:connection')).toEqual([]);
  });

  it('is sent without delay when media is lost', async () => {
    const { connection } = await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await receiveCall(
      buildCall([
        buildJoinedLeg(maria, { isMediaConnected: true }),
        buildJoinedLeg(haru),
      ]),
    );

    await runAction(() => connection.setConnectionState('failed'));

    expect(listSentPayloads('call:connection').at(-1)).toEqual({
      callId: 'call-1',
      isMediaConnected: false,
    });
  });

  it('is repeated if the server could not store it', async () => {
    await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await refuseCommand('call:connection', 'unavailable');

    await advanceTime(REPORT_RETRY_DELAY_MS);

    expect(listSentPayloads('call:connection')).toHaveLength(2);
  });

  it('is not repeated once the server has stored it', async () => {
    await connectCall();
    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await receiveCall(
      buildCall([
        buildJoinedLeg(maria, { isMediaConnected: true }),
        buildJoinedLeg(haru),
      ]),
    );

    await advanceTime(REPORT_RETRY_DELAY_MS);

    expect(listSentPayloads('call:connection')).toHaveLength(1);
  });

  it('is sent once for stable media', async () => {
    const { controller } = await connectCall();

    await advanceTime(STABLE_MEDIA_DELAY_MS);
    await runAction(controller.toggleMute);

    expect(listSentPayloads('call:connection')).toEqual([
      { callId: 'call-1', isMediaConnected: true },
    ]);
  });
});
