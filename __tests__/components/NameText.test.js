import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { NameText } from '@components/ui';
import { resizeWindow } from '../support/window';

const FONT_SCALE = 2;

function renderScaledFontSize(name, width) {
  resizeWindow(360, 740, FONT_SCALE);
  render(<NameText variant="subheading" name={name} />);
  fireEvent(screen.getByLabelText(name), 'layout', {
    nativeEvent: { layout: { width, height: 46 } },
  });
  const { style } = screen.getByLabelText(name).props;
  return StyleSheet.flatten(style).fontSize * FONT_SCALE;
}

test('a Japanese name can wrap only at its space', () => {
  render(<NameText variant="subheading" name="佐藤 ハル" />);

  expect(screen.getByLabelText('佐藤 ハル')).toHaveTextContent(
    '佐\u2060藤 ハ\u2060ル',
  );
});

test('a name of short words can double in size', () => {
  expect(renderScaledFontSize('Walter Maximilian Brandt', 268)).toBe(34);
});

test('a name stops growing where its longest word fills the line', () => {
  expect(renderScaledFontSize('朴 マリアクリスティーナ', 268)).toBeCloseTo(26);
});

test('a name never shrinks below its default size', () => {
  expect(renderScaledFontSize('Featherstonehaugh', 100)).toBe(17);
});
