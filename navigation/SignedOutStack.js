import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CodeScreen from '../screens/auth/CodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignOnScreen from '../screens/auth/SignOnScreen';

const Stack = createNativeStackNavigator();

/** `forConsole` lets in admins only, even before their company has a site. */
export function SignedOutStack({ forConsole = false }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn">
        {(props) => <SignInScreen {...props} forConsole={forConsole} />}
      </Stack.Screen>
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="SignOn" component={SignOnScreen} />
    </Stack.Navigator>
  );
}
