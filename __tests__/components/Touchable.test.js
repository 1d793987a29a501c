import { Pressable } from 'react-native';
import { act, render } from '@testing-library/react-native';
import { Touchable } from '@components/ui';
import { AdapterContext } from '@hooks/useAdapters';
import { registerOverlay } from '@store/overlayStore';

jest.mock('react-native/Libraries/Components/Pressable/Pressable', () => ({
  default: jest.fn(({ ref }) => {
    ref.current = { focus: () => {} };
    return null;
  }),
}));

const TV_ADAPTERS = { deviceInfo: { isTv: true } };

const renderOnTv = element =>
  render(element, {
    wrapper: ({ children }) => (
      <AdapterContext value={TV_ADAPTERS}>{children}</AdapterContext>
    ),
  });

const listRenderedProps = () => Pressable.mock.calls.map(([props]) => props);

beforeEach(() => Pressable.mockClear());

test('an overlay makes a control unfocusable on Android', () => {
  renderOnTv(<Touchable />);

  let removeOverlay;
  act(() => {
    removeOverlay = registerOverlay(1);
  });
  act(removeOverlay);

  expect(listRenderedProps().map(props => props.accessible)).toEqual([
    true,
    false,
    true,
  ]);
});

test('focus is requested one render after the control is enabled', () => {
  const view = renderOnTv(<Touchable hasPreferredFocus disabled />);

  view.rerender(<Touchable hasPreferredFocus />);

  expect(listRenderedProps()).toMatchObject([
    { disabled: true, hasTVPreferredFocus: false },
    { disabled: false, hasTVPreferredFocus: false },
    { disabled: false, hasTVPreferredFocus: true },
  ]);
});
