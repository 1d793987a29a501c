import { render, screen } from '@testing-library/react-native';
import { FontScaleLimit, Typography } from '@components/ui';

async function renderMaxFontScale(element) {
  await render(element);
  return screen.getByText('Haru').props.maxFontSizeMultiplier;
}

test('body text can double in size', async () => {
  const maxFontScale = await renderMaxFontScale(<Typography>Haru</Typography>);

  expect(maxFontScale).toBeGreaterThanOrEqual(2);
});

test('a 20 dp heading stops at 34 dp', async () => {
  const maxFontScale = await renderMaxFontScale(
    <Typography variant="heading">Haru</Typography>,
  );

  expect(maxFontScale).toBeCloseTo(1.7);
});

test('text inside FontScaleLimit stops at 130%', async () => {
  const maxFontScale = await renderMaxFontScale(
    <FontScaleLimit>
      <Typography>Haru</Typography>
    </FontScaleLimit>,
  );

  expect(maxFontScale).toBe(1.3);
});
