import { render, screen } from '@testing-library/react-native';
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
