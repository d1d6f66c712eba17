import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIZE = 600;
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_LANDSCAPE_ASPECT_RATIO = 1.25;
const MIN_TALL_HEIGHT = 540;
const MIN_REGULAR_WIDTH = 375;

interface IWindowLayout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  isShort: boolean;
  isNarrow: boolean;
}

/** The layout follows the window and not the device, so split screen works. */
export function useWindowLayout(): IWindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIZE,
    isLandscape: width >= MIN_LANDSCAPE_WIDTH && width / height >= MIN_LANDSCAPE_ASPECT_RATIO,
    isShort: height < MIN_TALL_HEIGHT,
    isNarrow: width < MIN_REGULAR_WIDTH
  };
}
