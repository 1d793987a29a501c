import { createRef } from 'react';
import { Modal, Platform, Text } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import StackableModal from '@components/ui/StackableModal';

const Sheet = ({ dialogText }) => (
  <StackableModal>
    <Text>Sheet</Text>
    {dialogText && (
      <StackableModal>
        <Text>{dialogText}</Text>
      </StackableModal>
    )}
  </StackableModal>
);

test.each([
  ['ios', 1],
  ['android', 2],
])('on %s a nested modal needs %i native modals', (os, expectedCount) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  render(<Sheet dialogText="Discard?" />);
  platform.restore();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(expectedCount);
});

test('nested content follows its props', () => {
  render(<Sheet dialogText="Discard?" />);

  screen.rerender(<Sheet dialogText="Discarding" />);

  expect(screen.getByText('Discarding')).toBeOnTheScreen();
});

test('VoiceOver reaches the outer content only after the nested modal closes', () => {
  render(<Sheet dialogText="Discard?" />);
  expect(screen.queryByText('Sheet')).toBeNull();

  screen.rerender(<Sheet />);

  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

test('a dismissal resolves if the modal unmounts before iOS reports it', async () => {
  const modalRef = createRef();
  render(<StackableModal ref={modalRef} />);
  let dismissal;
  act(() => {
    dismissal = modalRef.current.dismissOnIos();
  });

  screen.unmount();

  await expect(dismissal).resolves.toBeUndefined();
});
