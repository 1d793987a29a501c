import {
  answerAsStaff,
  establishCall,
  getHeading,
  getSound,
  openPhoneAndTv,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { addButton } from './support/gateway';
import { getButton } from './support/locators';
import {
  expectLiveMedia,
  expectMediaBetween,
  expectMediaReleased,
} from './support/media';

test(
  'a button press rings all staff and the first to answer gets live video',
  { tag: '@acceptance-08' },
  async ({ createGroup, openDevice, t }) => {
    const { admin, staff, patients } = await createGroup({ staffCount: 3 });
    const button = await addButton(admin, patients[0]);
    const tv = await openDevice(patients[0], { kind: 'tv' });
    const phones = await Promise.all(staff.map(user => openDevice(user)));
    const [answeringPhone, ...otherPhones] = phones;

    await button.press();

    await expect(getHeading(tv, 'Calling for help')).toBeVisible();
    for (const phone of phones) {
      await expect(phone.getByText('pressed “Bedroom button”')).toBeVisible();
      await expect(phone.getByText('Ringing 3 staff')).toBeVisible();
      await expect(getSound(phone, 'alarm')).toBeAttached();
    }

    await answerAsStaff(answeringPhone, t);

    await Promise.all(
      otherPhones.map(phone =>
        expect(getHeading(phone, 'Answered by Maria')).toBeVisible(),
      ),
    );
    await expectMediaBetween(answeringPhone, tv);
    await Promise.all(otherPhones.map(expectMediaReleased));
  },
);

test('a device that opens while the broadcast rings can answer it', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff } = await openPhoneAndTv(
    { createGroup, openDevice },
    { staffCount: 2 },
  );
  await getButton(tv, 'Call').click();
  await expect(phone.getByText('is calling all staff')).toBeVisible();

  const latePhone = await openDevice(staff[1]);
  await answerAsStaff(latePhone, t);

  await expectMediaBetween(latePhone, tv);
});

test('busy staff get an emergency as a badge with the alarm', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, admin, patients } = await establishCall(
    { createGroup, openDevice, t },
    { patientCount: 2 },
  );
  const secondTv = await openDevice(patients[1], { kind: 'tv' });
  const button = await addButton(admin, patients[1]);

  await button.press();

  await expect(phone.getByTestId('waiting-call')).toContainText('needs help');
  await expect(getSound(phone, 'alarm')).toBeAttached();
  await getButton(phone, 'Hold and answer').click();
  await expectLiveMedia(secondTv);
});
