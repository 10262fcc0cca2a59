import { usePreventRemoveContext } from '@react-navigation/native';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../component/common/AppText';
import { IconButton } from '../../component/common/Button';
import { HeroBackdrop } from '../../component/common/Hero';
import { Icon } from '../../component/common/Icon';
import { Row, Stack } from '../../component/common/Layout';
import { Logo } from '../../component/common/Logo';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';
import { useSignIn } from '../../context/SignInContext';
import { useAccount } from '../../hooks/useAccount';
import { PageLink } from '../component/common/PageLink';
import { rem, textScale } from '../styles/textSize';
import { PAGES } from './pages';

const RAIL_FROM = 600;
const SIDEBAR_FROM = 1180;
const MENU = PAGES.filter((page) => page.icon);

function MenuItem({ page: { name, title, icon }, selected, wide }) {
  const color = selected ? 'onHero' : 'onHeroSoft';
  return (
    <PageLink
      to={name}
      label={title}
      aria-current={selected ? 'page' : undefined}
      style={styles.item(selected, wide)}
    >
      <Icon name={selected ? icon : `${icon}-outline`} color={color} />
      <AppText variant={wide ? 'control' : 'tag'} color={color} centred={!wide}>
        {title}
      </AppText>
    </PageLink>
  );
}

function SignOutButton() {
  const confirm = useConfirm();
  const { signOut } = useSignIn();
  const { preventedRoutes } = usePreventRemoveContext();
  async function leave() {
    const unsaved = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);
    if (!unsaved || (await confirm(DISCARD_QUESTION))) signOut();
  }
  return <IconButton label="Sign out" icon="log-out-outline" kind="glass" onPress={leave} />;
}

/** The menu beside a page. It slims to a rail so that tables fit, and then moves above the page. */
export function ConsoleFrame({ current, children }) {
  const { width } = useWindowDimensions();
  const [beside, wide] = [width >= RAIL_FROM, width >= SIDEBAR_FROM * textScale()];
  const { user, organisation } = useAccount();
  return (
    <View style={styles.frame(beside)}>
      <View role="navigation" aria-label="Console" style={styles.bar(beside, wide)}>
        <HeroBackdrop />
        <Row gap={10} justify={wide ? 'flex-start' : 'center'} style={beside && styles.brand}>
          <Logo size={36} />
          {wide && (
            <AppText variant="subtitle" color="onHero">
              Hereabouts
            </AppText>
          )}
        </Row>
        <ScrollView horizontal={!beside}>
          <View style={styles.menu(beside)}>
            {MENU.map((page) => (
              <MenuItem key={page.name} page={page} selected={page.name === current} wide={wide} />
            ))}
          </View>
        </ScrollView>
        <Row gap={8} justify="center">
          {wide && (
            <Stack fill gap={0} style={styles.account}>
              <AppText variant="label" color="onHero" numberOfLines={2}>
                {user.name}
              </AppText>
              <AppText variant="caption" color="onHeroSoft" numberOfLines={2}>
                {organisation.name}
              </AppText>
            </Stack>
          )}
          <SignOutButton />
        </Row>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (beside) => ({ flex: 1, flexDirection: beside ? 'row' : 'column' }),
  bar: (beside, wide) => ({
    flexDirection: beside ? 'column' : 'row',
    width: wide ? rem(240) : 'auto',
    gap: wide ? 14 : 6,
    padding: wide ? 14 : 6,
    backgroundColor: theme.colors.heroTo,
  }),
  brand: { padding: 8, paddingTop: 10 },
  menu: (beside) => ({ flexDirection: beside ? 'column' : 'row', padding: 1 }),
  item: (selected, wide) => ({
    flexDirection: wide ? 'row' : 'column',
    alignItems: 'center',
    gap: wide ? 10 : 2,
    maxWidth: wide ? undefined : 160,
    minHeight: theme.target,
    paddingVertical: 7,
    paddingHorizontal: wide ? 12 : 6,
    borderRadius: theme.radius.control,
    backgroundColor: selected ? theme.colors.heroGlass : 'transparent',
    _web: { _hover: { boxShadow: `inset 0 0 0 1px ${theme.colors.heroGlass}` } },
  }),
  account: { paddingLeft: 10 },
}));
