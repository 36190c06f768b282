jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => require('./mockBottomSheet'));

// FlashList renders nothing until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// react-native-drawer-layout reads this deprecated export, whose getter warns in every suite.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => undefined,
}));

// Reanimated's mock does not mark worklets, so the real component logs an error for each row.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }) => children,
}));
