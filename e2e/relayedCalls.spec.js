import { answerAsStaff, establishCall, openPhoneAndTv } from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';
import { expectMediaBetween, readPeerStatistics } from './support/media';
import { closeApp, getRingingNotification } from './support/push';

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

test(
  'a call that is answered from a closed app uses the TURN server',
  { tag: '@relay' },
  async ({ createGroup, openDevice }) => {
    const { phone, tv } = await openPhoneAndTv({ createGroup, openDevice });
    await closeApp(phone);
    await getButton(tv, 'Call').click();

    await getButton(getRingingNotification(phone), 'Answer').click();

    await expectMediaBetween(phone, tv);
  },
);

test(
  'a TV that starts after a press calls through the TURN server',
  { tag: '@relay' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, patients } = await createGroup();
    const phone = await openDevice(admin);
    await (await addButton(admin, patients[0])).press();

    const tv = await openDevice(patients[0], { kind: 'tv' });
    await answerAsStaff(phone, t);

    await expectMediaBetween(phone, tv);
  },
);
