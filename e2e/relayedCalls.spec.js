import { establishCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { expectMediaBetween, readPeerStatistics } from './support/media';

test(
  'a call carries two-way media through the TURN server alone',
  { tag: '@relay' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv } = await establishCall({ createGroup, openDevice, t });

    await expectMediaBetween(phone, tv);
    for (const page of [phone, tv]) {
      expect(await readPeerStatistics(page)).toMatchObject([
        { localCandidateType: 'relay' },
      ]);
    }
  },
);
