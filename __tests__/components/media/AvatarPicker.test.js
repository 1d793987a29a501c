import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AvatarPicker from '@components/media/AvatarPicker';
import { buildPatient } from '../../support/factories';
import {
  buildMediaUrl,
  buildUploadController,
} from '../../support/mediaFactories';
import { waitForModalDismissal } from '../../support/modals';
import { renderElement } from '../../support/render';

const member = buildPatient({ avatarUrl: buildMediaUrl('thumbnail') });
const AVATAR_ROUTE = `PUT /members/${member.id}/avatar`;

function chooseAction(title) {
  const upload = buildUploadController();
  const view = renderElement(<AvatarPicker member={member} />, {
    controllers: { upload },
    api: { [AVATAR_ROUTE]: member },
  });
  fireEvent.press(
    screen.getByRole('button', { name: 'Change profile picture' }),
  );
  fireEvent.press(screen.getByText(title));
  return { ...view, upload };
}

test('a chosen photo is queued as the member’s picture', async () => {
  const { upload } = chooseAction('Choose a photo');
  const completeDismissal = await waitForModalDismissal();

  await completeDismissal();

  await waitFor(() =>
    expect(upload.enqueueUpload).toHaveBeenCalledWith({
      kind: 'avatar',
      target: { memberId: member.id },
      uri: 'file:///tmp/photo.jpg',
    }),
  );
});

test('on iOS the picker does not open above the sheet', async () => {
  const { upload } = chooseAction('Choose a photo');

  await waitForModalDismissal();

  expect(upload.enqueueUpload).not.toHaveBeenCalled();
});

test('the picture can be removed', async () => {
  const { requests } = chooseAction('Remove picture');

  await waitFor(() =>
    expect(requests).toMatchObject([
      { route: AVATAR_ROUTE, body: { mediaId: null } },
    ]),
  );
});
