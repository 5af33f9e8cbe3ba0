import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// Under Jest no view is native, so Reanimated warns of each animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = jest.requireActual('react');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    // The library's mock does not render the footer.
    default: ({ children, footerComponent }) => createElement(Fragment, null, children, createElement(footerComponent)),
    BottomSheetFooter: ({ children }) => children,
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// An icon loads its font and then sets state, outside any `act`.
jest.mock('@expo/vector-icons/FontAwesome6', () => 'FontAwesome6');
