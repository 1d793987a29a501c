import {
  establishCall,
  expectStaffHome,
  getHeading,
  startCall,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  expectLiveMedia,
  expectMediaBetween,
  expectMediaReleased,
  expectNoMediaSent,
} from './support/media';

test(
  'the holder returns home when the held party closes the app',
  { tag: '@acceptance-06' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv } = await establishCall({ createGroup, openDevice, t });
    await expectMediaBetween(phone, tv);
    await getButton(phone, 'Hold').click();
    await expect(getHeading(tv, 'Maria will be right back')).toBeVisible();
    await Promise.all([expectNoMediaSent(phone), expectNoMediaSent(tv)]);

    await tv.close();

    await expectStaffHome(phone);
    await expectMediaReleased(phone);
  },
);

test('the held patient is released when the holder closes the app', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await getButton(phone, 'Hold').click();
  await expect(getHeading(tv, 'Maria will be right back')).toBeVisible();

  await phone.close();

  await expect(getHeading(tv, 'Disconnected')).toBeVisible();
  await expectMediaReleased(tv);
});

test('resuming restores the mute that was set before the hold', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv } = await establishCall({ createGroup, openDevice, t });
  await getButton(phone, 'Mute').click();
  await getButton(phone, 'Hold').click();
  await expectNoMediaSent(phone);

  await getButton(phone, 'Resume').click();

  await expectLiveMedia(phone);
  await expectLiveMedia(tv, { kinds: ['video'] });
});

test('a second call is answered from the badge and swapped with the first', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );
  const secondPhone = await openDevice(staff[1]);
  await startCall(secondPhone, staff[0], t);

  await getButton(phone, 'Ken Sato is calling').click();
  await getButton(phone, 'Hold and answer').click();

  await expectLiveMedia(secondPhone);
  await expectLiveMedia(tv, { kinds: [] });

  await getButton(phone, 'Swap').click();

  await expect(
    getHeading(secondPhone, 'Maria put the call on hold'),
  ).toBeVisible();
  await expectLiveMedia(tv);
  await expectLiveMedia(secondPhone, { kinds: [] });
});
