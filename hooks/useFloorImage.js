import { useUnistyles } from 'react-native-unistyles';
import darkFloor from '../assets/floor-dark.png';
import lightFloor from '../assets/floor-light.png';
import { useServerImage } from './useServerImage';

/** A floor's uploaded image, else the bundled one. */
export function useFloorImage(floor) {
  const { dark } = useUnistyles().theme;
  return useServerImage(floor.mapImageUrl) ?? (dark ? darkFloor : lightFloor);
}
