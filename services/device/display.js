import { oneAtATime } from '@hereabouts/domain/oneAtATime';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

const TAG = 'hereabouts.pass';

const takeTurn = oneAtATime();

// In turn, or a quick return would take full brightness for the person's own setting.
// The pass still works on a screen that refuses.
function inTurn(step) {
  takeTurn(step).catch(() => {});
}

export const display = {
  /** Keeps the screen bright and awake until the returned function is called. Needs no permission. */
  keepBright() {
    let before;
    inTurn(async () => {
      before = await Brightness.getBrightnessAsync();
      await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync(TAG)]);
    });
    const restore = () =>
      Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(before);
    return () => inTurn(() => Promise.all([restore(), deactivateKeepAwake(TAG)]));
  },
};
