// react-native-web sets `dir` on every outermost Text and on TextInput.
export const TEXT_SELECTOR = '[dir="auto"]';

/** Returns the props of the Text or TextInput that rendered `element`. The DOM does not carry the native-only props. */
export function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  let fiber = element[fiberKey];
  while (!['Text', 'TextInput'].includes(fiber.type?.displayName)) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
}
