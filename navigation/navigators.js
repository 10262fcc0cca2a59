import {
  StackRouter,
  createNavigatorFactory,
  useIsFocused,
  useNavigationBuilder,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue } from 'react';
import { Platform } from 'react-native';
import { AfterFirstFrame, Fading } from '../component/common/Deferred';
import { COVER } from '../styles/cover';

// A phone answers a move between screens with a slide, and detaches those out of sight. A browser
// does neither, so there the last screen fades at once and stays until the next one is drawn.

// A tab's `pointerEvents` would otherwise be inherited, and restyle every view at each change.
const SCENE = { ...COVER, contain: 'strict', pointerEvents: 'auto' };
// Unlike `display: none`, this keeps the screen's layout for the way back.
const PUT_AWAY = { contentVisibility: 'hidden' };

function Scene({ current, children }) {
  const shown = useDeferredValue(current, false);
  return (
    <Fading outdated={!current} style={[SCENE, !shown && PUT_AWAY]}>
      {children}
    </Fading>
  );
}

function Scenes({ state, descriptors }) {
  const earlier = useDeferredValue(descriptors);
  return Object.entries({ ...earlier, ...descriptors }).map(([key, { render }]) => (
    <Scene key={key} current={key === state.routes[state.index].key}>
      {key in earlier && render()}
    </Scene>
  ));
}

function BrowserStack(options) {
  const { NavigationContent, ...stack } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <Scenes {...stack} />
    </NavigationContent>
  );
}

const TabScene = ({ children }) => (
  <Scene current={useIsFocused()}>
    <AfterFirstFrame>{children}</AfterFirstFrame>
  </Scene>
);

export const { createStack, tabLayout } = Platform.select({
  web: {
    createStack: createNavigatorFactory(BrowserStack),
    tabLayout: ({ children }) => <TabScene>{children}</TabScene>,
  },
  default: { createStack: createNativeStackNavigator },
});
