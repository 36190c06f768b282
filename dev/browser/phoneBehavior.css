/* Makes react-native-web render as React Native does on a phone. */

/* A phone swaps the alignment of text, but not of inputs, in a right-to-left layout. */
@scope ([dir='rtl']) to ([style*='direction: ltr']) {
  [style*='text-align: left']:not(input, textarea) {
    text-align: right !important;
  }

  [style*='text-align: right']:not(input, textarea) {
    text-align: left !important;
  }
}

/* Swipeable positions its actions by I18nManager.isRTL, which is never set in a browser. */
[data-testid='swipeable'] > * > :not(:last-child) {
  direction: ltr;
}

/* A phone uses thumbColor in both states of a switch. */
:has(> input[role='switch']) > :nth-child(2) {
  background-color: white !important;
}

/* Yoga shrinks text below the width of its longest word. */
[dir='auto']:not(input, textarea) {
  min-width: 0;
}
