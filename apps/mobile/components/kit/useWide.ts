import { useWindowDimensions } from 'react-native';

/** The window's width in points of normal text: large text leaves less room. */
function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale);
}

/** True on desktop windows and tablets on their side, where the tabs become a rail and content takes columns. */
export const useWide = () => useRoom() >= 900;

/** True where large text leaves no room for two things side by side. */
export const useCramped = () => useRoom() < 280;
