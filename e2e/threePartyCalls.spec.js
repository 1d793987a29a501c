import {
  addParty,
  answerAsPatient,
  answerAsStaff,
  establishCall,
  getHeading,
  getRemoteTiles,
  openPhoneAndTv,
} from './support/calls';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { expectMediaBetween } from './support/media';
import { openMemberSheet } from './support/people';

async function expectTopAndBottomTiles(page) {
  const tiles = getRemoteTiles(page);
  await expect(tiles).toHaveCount(2);
  const top = await tiles.first().boundingBox();
  const bottom = await tiles.last().boundingBox();
  expect(bottom.x).toBe(top.x);
  expect(bottom.y).toBeGreaterThanOrEqual(top.y + top.height);
}

test(
  'adding a second patient splits the screen, and a fourth party is refused',
  { tag: '@acceptance-05' },
  async ({ createGroup, openDevice, t }) => {
    const { phone, tv, patients } = await establishCall(
      { createGroup, openDevice, t },
      { patientCount: 3 },
    );
    const secondTv = await openDevice(patients[1], { kind: 'tv' });

    await addParty(phone, patients[1], t);
    await answerAsPatient(secondTv, t);

    await expectMediaBetween(phone, tv, secondTv);
    await Promise.all([phone, tv, secondTv].map(expectTopAndBottomTiles));
    await getButton(phone, 'Add').click();
    await expect(getHeading(phone, 'Call full')).toBeVisible();
    await expect(
      phone.getByRole('dialog').getByText(patients[2].displayName),
    ).toHaveCount(0);
  },
);

test('a party who restarts the app rejoins a three-party call with one tile', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff, patients } = await openPhoneAndTv(
    { createGroup, openDevice },
    { staffCount: 2 },
  );
  const secondPhone = await openDevice(staff[1]);
  const sheet = await openMemberSheet(phone, patients[0]);
  await sheet.getByText('Three-way call').click();
  await phone.getByRole('dialog').getByText(staff[1].displayName).click();
  await Promise.all([answerAsPatient(tv, t), answerAsStaff(secondPhone, t)]);
  await expectMediaBetween(phone, tv, secondPhone);

  await secondPhone.reload();

  await expectMediaBetween(phone, tv, secondPhone);
  await Promise.all([phone, tv, secondPhone].map(expectTopAndBottomTiles));
});

test('the call continues when the third party declines', async ({
  createGroup,
  openDevice,
  t,
}) => {
  const { phone, tv, staff } = await establishCall(
    { createGroup, openDevice, t },
    { staffCount: 2 },
  );
  const secondPhone = await openDevice(staff[1]);
  await addParty(phone, staff[1], t);

  await getButton(secondPhone, 'Decline').click();

  await expect(
    phone.getByText('Disconnected: Ken can’t take the call'),
  ).toBeVisible();
  await expect(getRemoteTiles(phone)).toHaveCount(1);
  await expectMediaBetween(phone, tv);
});
