import { ScrollView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../component/common/AppText';
import { IconButton } from '../../component/common/Button';
import { HeroBackdrop } from '../../component/common/Hero';
import { Icon } from '../../component/common/Icon';
import { Row, Stack } from '../../component/common/Layout';
import { Logo } from '../../component/common/Logo';
import { useSignIn } from '../../context/SignInContext';
import { useAccount } from '../../hooks/useAccount';
import { PageLink } from '../component/common/PageLink';
import { PAGES } from './pages';

const SIDEBAR_FROM = 860;
const MENU = PAGES.filter((page) => page.icon);

function MenuItem({ page: { name, title, icon }, selected }) {
  const color = selected ? 'onHero' : 'onHeroSoft';
  return (
    <PageLink
      to={name}
      label={title}
      aria-current={selected ? 'page' : undefined}
      style={styles.item(selected)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} color={color} />
      <AppText variant="control" color={color}>
        {title}
      </AppText>
    </PageLink>
  );
}

/** The menu beside a page, or above it in a narrow window. */
export function ConsoleFrame({ current, children }) {
  const wide = useWindowDimensions().width >= SIDEBAR_FROM;
  const { user, organisation } = useAccount();
  const { signOut } = useSignIn();
  return (
    <View style={styles.frame(wide)}>
      <View role="navigation" aria-label="Console" style={styles.bar(wide)}>
        <HeroBackdrop />
        <Row gap={10} style={wide && styles.brand}>
          <Logo size={36} />
          {wide && (
            <AppText variant="subtitle" color="onHero">
              Hereabouts
            </AppText>
          )}
        </Row>
        <ScrollView horizontal={!wide}>
          <View style={styles.menu(wide)}>
            {MENU.map((page) => (
              <MenuItem key={page.name} page={page} selected={page.name === current} />
            ))}
          </View>
        </ScrollView>
        <Row gap={8}>
          {wide && (
            <Stack fill gap={0} style={styles.account}>
              <AppText variant="label" color="onHero" numberOfLines={1}>
                {user.name}
              </AppText>
              <AppText variant="caption" color="onHeroSoft" numberOfLines={1}>
                {organisation.name}
              </AppText>
            </Stack>
          )}
          <IconButton label="Sign out" icon="log-out-outline" kind="glass" onPress={signOut} />
        </Row>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (wide) => ({ flex: 1, flexDirection: wide ? 'row' : 'column' }),
  bar: (wide) => ({
    flexDirection: wide ? 'column' : 'row',
    width: wide ? 240 : '100%',
    gap: 14,
    padding: wide ? 14 : 8,
    backgroundColor: theme.colors.heroTo,
  }),
  brand: { padding: 8, paddingTop: 10 },
  menu: (wide) => ({ flexDirection: wide ? 'column' : 'row', padding: 1 }),
  item: (selected) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: theme.target,
    paddingHorizontal: 12,
    borderRadius: theme.radius.control,
    backgroundColor: selected ? theme.colors.heroGlass : 'transparent',
  }),
  account: { paddingLeft: 10 },
}));
