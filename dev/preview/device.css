@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/*
 * On a phone, a covered screen keeps its layout. The web stack sets `display: none` on it, so a
 * FlashList there would measure every row as 0 high, mount all of them and load every page.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Phones overlay their scroll indicators, and the app draws its own focus rings. */
* {
  outline: none;
  scrollbar-width: none;
}

/*
 * react-native-safe-area-context measures an element padded with env(safe-area-inset-*),
 * which is zero on a desktop. These rules supply the insets of a phone of the viewport's size.
 */
[style*='safe-area-inset-top'] {
  @media (max-width: 500px) {
    padding: 24px 0 16px !important;
  }

  @media (max-width: 500px) and (min-height: 800px) {
    padding: 47px 0 34px !important;
  }

  @media (max-height: 500px) {
    padding: 0 47px 21px !important;
  }
}
