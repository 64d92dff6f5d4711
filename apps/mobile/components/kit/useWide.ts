import { useWindowDimensions } from 'react-native';

/** True on desktop windows and tablets on their side, where the tabs become a rail and content takes columns. */
export const useWide = () => useWindowDimensions().width >= 900;
