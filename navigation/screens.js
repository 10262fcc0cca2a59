import * as Linking from 'expo-linking';
import booking from './areas/booking';
import people from './areas/people';
import schedule from './areas/schedule';
import settings from './areas/settings';
import today from './areas/today';
import workplace from './areas/workplace';

const SCREENS = [today, schedule, booking, people, workplace, settings].flat();

export const TABS = SCREENS.filter((screen) => screen.tabIcon);

/** The screens that open over the tabs. */
export const STACKED = SCREENS.filter((screen) => !screen.tabIcon);

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [Linking.createURL('/')],
  // The latest link, so that one opened while signed out leads there after the sign-in. The default
  // knows only the link that started the app, and gives up on that after 150 ms.
  getInitialURL: Linking.getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
  },
};
