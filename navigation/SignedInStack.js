import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useLiveSocket } from '../hooks/useLive';
import { useIncomingNotices } from '../hooks/useNotices';
import { usePhoneReminders } from '../hooks/useReminders';
import { createStack, tabLayout } from './navigators';
import { STACKED, TABS } from './screens';
import { TabBar } from './TabBar';

const Stack = createStack();
const Tab = createBottomTabNavigator();

const TAB_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

function Tabs() {
  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      screenOptions={TAB_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, tabIcon, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ tabIcon }} />
      ))}
    </Tab.Navigator>
  );
}

// Comes after the navigator, so that a tap which started the app has somewhere to go.
function KeepInformed() {
  useLiveSocket();
  useIncomingNotices();
  usePhoneReminders();
  return null;
}

export function SignedInStack() {
  // One person's last link must not open for the next.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACKED.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <KeepInformed />
    </>
  );
}
