import { focusManager } from '@tanstack/react-query';
import { showDone } from '../../utils/toast';
import { changePhone, onPhoneChange, phoneState } from './phoneState';

const stop = async () => changePhone({ watched: [] });
const isPermitted = async () => !phoneState().locationDenied;

export function standInGeofences(onCrossing) {
  async function report({ id }) {
    const stillWanted = await onCrossing({ siteId: id, entered: id === phoneState().atSiteId });
    if (!stillWanted) await stop();
  }

  onPhoneChange(({ atSiteId, locationDenied, watched }, before) => {
    if (atSiteId !== before.atSiteId) {
      watched.filter(({ id }) => id === atSiteId || id === before.atSiteId).forEach(report);
    }
    // On a phone, changing a permission means leaving the app and coming back.
    if (locationDenied !== before.locationDenied) {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    }
  });

  return {
    isPermitted,
    requestPermission: isPermitted,
    async watch(sites) {
      changePhone({ watched: sites });
      sites.forEach(report);
    },
    stop,
    openSettings: () => showDone("The dev panel stands in for the phone's settings"),
  };
}
