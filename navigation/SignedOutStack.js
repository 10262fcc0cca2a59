import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CodeScreen from '../screens/auth/CodeScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator();

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
