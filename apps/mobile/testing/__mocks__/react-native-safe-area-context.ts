const library = jest.requireActual('react-native-safe-area-context');
const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// The provider draws nothing until the screen has been measured.
module.exports = {
  ...library,
  SafeAreaProvider: (props) => library.SafeAreaProvider({ initialMetrics: phone, ...props }),
};
