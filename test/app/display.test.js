import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { Platform } from 'react-native';
import { display } from '../../services/device/display';
import { haptics } from '../../services/device/haptics';

jest.mock('expo-brightness', () => {
  const screen = { level: 0.3 };
  return {
    screen,
    getBrightnessAsync: async () => screen.level,
    setBrightnessAsync: async (level) => (screen.level = level),
    restoreSystemBrightnessAsync: async () => (screen.level = 'as the system has it'),
  };
});
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    tags,
    activateKeepAwakeAsync: async (tag) => tags.add(tag),
    deactivateKeepAwake: async (tag) => tags.delete(tag),
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function settled() {
  await new Promise(setImmediate);
  return { level: Brightness.screen.level, awake: KeepAwake.tags.size > 0 };
}

test("the screen is bright and awake, and back to the person's own after a quick return too", async () => {
  display.keepBright()();
  const release = display.keepBright();
  expect(await settled()).toEqual({ level: 1, awake: true });
  release();
  const level = Platform.select({ ios: 0.3, android: 'as the system has it' });
  expect(await settled()).toEqual({ level, awake: false });
});

test("a success is felt as the phone's own success pattern", () => {
  haptics.success();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
