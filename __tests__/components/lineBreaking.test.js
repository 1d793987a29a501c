import { render, screen } from '@testing-library/react-native';
import { Typography } from '@components/ui';

test.each([
  [{ variant: 'heading' }, 'balanced'],
  [{ variant: 'patientTitle' }, 'balanced'],
  [{ variant: 'body', align: 'center' }, 'balanced'],
  [{ variant: 'body' }, 'highQuality'],
  [{ variant: 'heading', numberOfLines: 1 }, 'highQuality'],
])('text with %j has the break strategy %s', (props, expected) => {
  render(<Typography {...props}>Haru</Typography>);

  expect(screen.getByText('Haru')).toHaveProp('textBreakStrategy', expected);
});
