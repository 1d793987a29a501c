import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Screen, Typography } from '@components/ui';
import { renderElement } from '../support/render';
import { resizeWindow } from '../support/window';

beforeEach(() => {
  resizeWindow(390, 844);
  renderElement(
    <Screen aside={<Typography>Introduction</Typography>}>
      <TextInput aria-label="Name" />
    </Screen>,
  );
});

test.each([
  [390, 844],
  [844, 390],
])('the aside is shown once at %i×%i', (width, height) => {
  resizeWindow(width, height);

  expect(screen.getAllByText('Introduction')).toHaveLength(1);
});

test('a rotation keeps the content mounted', () => {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Haru');

  resizeWindow(844, 390);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Haru');
});
