import { AccessibilityInfo, Platform } from 'react-native';
import { renderHook } from '@testing-library/react-native';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('VoiceOver announces each new text once', () => {
  const { rerender } = renderHook(useVoiceOverAnnouncement);

  ['Ken is calling', 'Ken is calling', 'Haru needs help'].forEach(text =>
    rerender(text),
  );

  expect(announceForAccessibility.mock.calls).toEqual([
    ['Ken is calling'],
    ['Haru needs help'],
  ]);
});

test('Android leaves the announcement to its live region', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  renderHook(() => useVoiceOverAnnouncement('Ken is calling'));
  platform.restore();

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
