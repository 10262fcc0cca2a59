import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { ConfirmProvider } from '../../component/app/ConfirmProvider';
import { Button } from '../../component/common/Button';
import { Sheet } from '../../component/common/Sheet';
import { SheetHost } from '../../component/common/SheetHost';

// The library's own mock draws a sheet in place. The real one draws it after the provider's children.
jest.mock('@gorhom/bottom-sheet', () => {
  const { createContext, useContext, useEffect, useImperativeHandle, useState } = require('react');
  const Host = createContext();
  return {
    ...require('@gorhom/bottom-sheet/mock'),
    BottomSheetModalProvider({ children }) {
      const [sheet, show] = useState(null);
      return (
        <Host value={show}>
          {children}
          {sheet}
        </Host>
      );
    },
    BottomSheetModal({ ref, children }) {
      const show = useContext(Host);
      useImperativeHandle(ref, () => ({ present() {}, dismiss: () => show(null) }));
      useEffect(() => show(children), [show, children]);
    },
  };
});
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function Week({ route }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Edit" onPress={() => setOpen(true)} />
      {open && <Sheet title="Monday" {...route.params} onClose={() => setOpen(false)} />}
    </>
  );
}

const Other = () => <Text>Another screen</Text>;

const reachable = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function openSheet(params) {
  render(
    <ConfirmProvider>
      <NavigationContainer ref={navigation}>
        <SheetHost>
          <Stack.Navigator>
            <Stack.Screen name="Other" component={Other} />
            <Stack.Screen name="Week" component={Week} />
          </Stack.Navigator>
          <Button label="A tab" />
        </SheetHost>
      </NavigationContainer>
    </ConfirmProvider>,
  );
  await act(async () => navigation.navigate('Week', params));
  await press('Edit');
}

test('a screen reader reaches only the top layer: a dialog, else a sheet, else the screen and its tabs', async () => {
  await openSheet({ unsaved: true });
  expect(reachable()).toEqual(['Close']);
  await press('Close');
  expect(reachable()).toEqual(['Discard', 'Keep editing']);
  await press('Keep editing');
  expect(reachable()).toEqual(['Close']);
  await act(async () => void fireEvent(screen.getByText('Monday'), 'accessibilityEscape'));
  await press('Discard');
  expect(reachable()).toEqual(['Edit', 'A tab']);
});

test('a sheet steps aside for a screen that a link opens, and is there on the way back', async () => {
  await openSheet();
  await act(async () => navigation.navigate('Other'));
  expect(reachable()).toEqual(['A tab']);
  await act(async () => navigation.goBack());
  expect(reachable()).toEqual(['Close']);
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet, asking first about typed text, and only then the screen', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    });
    const back = () => act(async () => [...handlers].reverse().some((handler) => handler()));

    await openSheet({ unsaved: true });
    await back();
    await press('Discard');
    expect(reachable()).toEqual(['Edit', 'A tab']);
    await back();
    expect(navigation.getCurrentRoute().name).toBe('Other');
  });
}
