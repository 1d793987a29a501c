import { render, screen } from '@testing-library/react-native';
import { Typography } from '@components/ui';
import { applyLanguage } from '@i18n';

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

test.each([
  ['label', 'en', '500'],
  ['label', 'ja', '700'],
  ['body', 'ja', '400'],
])('%s text in %s has the weight %s', (variant, language, fontWeight) => {
  applyLanguage(language);

  render(<Typography variant={variant}>Haru</Typography>);

  expect(screen.getByText('Haru')).toHaveStyle({ fontWeight });
});
