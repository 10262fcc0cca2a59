import { useGeofenceUpkeep } from '../hooks/useAutoCheckIn';
import { useWeeksAhead } from '../hooks/useWeeksAhead';

/** What goes on behind every signed-in screen. It stands beside them, so it re-renders none. */
export function Upkeep() {
  useWeeksAhead();
  useGeofenceUpkeep();
  return null;
}
