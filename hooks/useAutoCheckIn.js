import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { putPreferences } from '../api/accountApi';
import { useConfirm } from '../context/ConfirmContext';
import { useDevice } from '../context/DeviceContext';
import { isChosenHere, setChosenHere, sitesToWatch } from '../services/autoCheckIn';
import { showFailure } from '../utils/toast';
import { useAccount } from './useAccount';
import { useBookingList } from './useBookings';
import { refreshRoots, useChange } from './useChange';

const STALE = ['account', 'autoCheckIn'];
const SCAN_WORKS = 'Scan check-in still works.';
const NEEDS_PERMISSION = `Auto check-in needs precise location, allowed “Always”. ${SCAN_WORKS}`;

const BATTERY_WARNING = {
  title: 'Turn on auto check-in?',
  message:
    'It uses your location in the background, which can drain your battery heavily. Your company learns only when you enter or leave an office, never where else you are.',
  lines: ['Next, allow location “Always” or “All the time”.'],
  confirmLabel: 'Continue',
};

const WITHDRAWN = {
  title: 'Auto check-in is now off',
  message: NEEDS_PERMISSION,
  confirmLabel: 'Open phone settings',
};

/** `isOn` needs the account's preference, the choice on this phone and the permission. */
function useStanding() {
  const { geofences } = useDevice();
  const { user, preference } = useAccount();
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['autoCheckIn'],
    async queryFn() {
      const chosen = await isChosenHere(user.id);
      return { chosen, permitted: chosen && (await geofences.isPermitted()) };
    },
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
  const wanted = Boolean(preference.autoCheckIn && data?.chosen);
  return {
    isOn: wanted && data.permitted,
    isWithdrawn: wanted && !data.permitted,
    checkedAt: dataUpdatedAt,
  };
}

/** For the toggle: the battery warning, then the permission, then the preference. */
export function useAutoCheckIn() {
  const { geofences } = useDevice();
  const { user } = useAccount();
  const confirm = useConfirm();

  async function turn(on) {
    if (on && !(await confirm(BATTERY_WARNING))) return null;
    if (on && !(await geofences.requestPermission())) {
      throw Object.assign(new Error(NEEDS_PERMISSION), { code: 'permission_denied' });
    }
    if (on) await putPreferences({ autoCheckIn: true });
    await (on ? setChosenHere(user.id, true) : turnOff(user.id));
  }

  return { isOn: useStanding().isOn, change: useChange(turn, { stale: STALE, inline: true }) };
}

// Stopping must work offline too. A preference left on does nothing without a phone reporting.
async function turnOff(userId) {
  await setChosenHere(userId, false);
  await putPreferences({ autoCheckIn: false }).catch(() => {});
}

/** Keeps the phone's geofences in step with the account, and notices a withdrawn permission. */
export function useGeofenceUpkeep() {
  const client = useQueryClient();
  const confirm = useConfirm();
  const { geofences } = useDevice();
  const account = useAccount();
  const { isOn, isWithdrawn, checkedAt } = useStanding();
  const upcoming = useBookingList('upcoming').data?.items ?? [];
  const sites = JSON.stringify(isOn ? sitesToWatch(account, upcoming) : []);

  // Registering reports where the phone is now. So doing it at each return to the app, and to the
  // network, also makes up for a crossing that could not be sent.
  useEffect(() => {
    if (!checkedAt) return;
    geofences
      .watch(JSON.parse(sites))
      .catch(() => showFailure({ message: `Auto check-in couldn't start. ${SCAN_WORKS}` }));
  }, [geofences, sites, checkedAt]);

  const giveUp = useEffectEvent(async () => {
    turnOff(account.user.id).then(() => refreshRoots(client, STALE), showFailure);
    if (await confirm(WITHDRAWN)) geofences.openSettings();
  });

  useEffect(() => {
    if (isWithdrawn) giveUp();
  }, [isWithdrawn]);
}
