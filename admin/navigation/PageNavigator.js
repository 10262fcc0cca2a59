import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment, useMemo } from 'react';
import { ThemedNavigation } from '../../navigation/ThemedNavigation';
import { useShownRoute } from '../hooks/useShownRoute';
import { ConsoleFrame } from './ConsoleFrame';
import { linkingFor } from './pages';

function ShownPage({ menu, state, descriptors, navigation }) {
  const { key, name } = useShownRoute(state, navigation.goBack);
  const { options, render } = descriptors[key];
  const page = <Fragment key={key}>{render()}</Fragment>;
  return menu ? <ConsoleFrame current={options.under ?? name}>{page}</ConsoleFrame> : page;
}

// The stack mirrors the browser's history, and as in a browser only one page is mounted.
function TopPage({ menu, ...options }) {
  const { NavigationContent, ...stack } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <ShownPage menu={menu} {...stack} />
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
