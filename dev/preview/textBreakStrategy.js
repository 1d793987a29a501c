import { getTextProps, TEXT_SELECTOR } from './textProps';

const listAddedTextElements = mutations =>
  mutations
    .flatMap(({ addedNodes }) => [...addedNodes])
    .filter(node => node instanceof Element && node.isConnected)
    .flatMap(element => [element, ...element.querySelectorAll(TEXT_SELECTOR)])
    .filter(element => element.matches(TEXT_SELECTOR));

/** Emulates Android's `textBreakStrategy="balanced"`, which react-native-web ignores. */
export function emulateTextBreakStrategy() {
  new MutationObserver(mutations => {
    for (const element of listAddedTextElements(mutations)) {
      if (getTextProps(element).textBreakStrategy === 'balanced') {
        element.style.textWrapStyle = 'balance';
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
