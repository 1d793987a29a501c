import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ListRow, StatusChip } from '@components/ui';
import { resizeWindow } from '../support/window';

test.each([
  { width: 390, fontScale: 1, subtitle: 'Patient' },
  { width: 360, fontScale: 1, subtitle: 'Patient' },
  { width: 360, fontScale: 1, subtitle: undefined },
  { width: 360, fontScale: 2, subtitle: 'Patient' },
])(
  'the status chip is shown once with %j',
  ({ width, fontScale, subtitle }) => {
    resizeWindow(width, 800, fontScale);

    render(
      <ListRow
        title="Haru"
        subtitle={subtitle}
        statusChip={<StatusChip icon="check" label="Idle" />}
      />,
    );

    expect(screen.getAllByText('Idle')).toHaveLength(1);
  },
);

test('the status chip is shown once below a long name with no subtitle', () => {
  resizeWindow(390, 800);

  render(
    <ListRow
      name="Wilhelmina Featherstonehaugh"
      statusChip={<StatusChip icon="check" label="Idle" />}
    />,
  );

  expect(screen.getAllByText('Idle')).toHaveLength(1);
});

test.each([
  { fontScale: 1, avatarCount: 1 },
  { fontScale: 2, avatarCount: 0 },
])(
  'a name has $avatarCount avatars beside it at font scale $fontScale',
  ({ fontScale, avatarCount }) => {
    resizeWindow(360, 800, fontScale);

    render(<ListRow name="Haru Sato" leading={<View testID="avatar" />} />);

    expect(screen.queryAllByTestId('avatar')).toHaveLength(avatarCount);
  },
);
