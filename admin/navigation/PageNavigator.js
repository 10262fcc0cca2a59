import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment, useMemo } from 'react';
import { ThemedNavigation } from '../../navigation/ThemedNavigation';
import { ConsoleFrame } from './ConsoleFrame';
import { linkingFor } from './pages';

// The stack mirrors the browser's history, and as in a browser only its top page is mounted.
function TopPage({ menu, ...options }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  const { key, name } = state.routes[state.index];
  const page = <Fragment key={key}>{descriptors[key].render()}</Fragment>;
  return (
    <NavigationContent>
      {menu ? (
        <ConsoleFrame current={descriptors[key].options.under ?? name}>{page}</ConsoleFrame>
      ) : (
        page
      )}
    </NavigationContent>
  );
}

const Pages = createNavigatorFactory(TopPage)();

export function PageNavigator({ pages, menu }) {
  const linking = useMemo(() => linkingFor(pages), [pages]);
  return (
    <ThemedNavigation linking={linking}>
      <Pages.Navigator menu={menu}>
        {pages.map(({ name, title, under, component }) => (
          <Pages.Screen key={name} name={name} component={component} options={{ title, under }} />
        ))}
      </Pages.Navigator>
    </ThemedNavigation>
  );
}
