import { PASS_LIFE_MS, PASS_RENEWAL_MS } from '@hereabouts/domain/schemas/entry';
import { View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useBrightScreen } from '../../hooks/useBrightScreen';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { usePass } from '../../hooks/usePass';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, Spinner } from '../common/Icon';
import { Stack } from '../common/Layout';
import { QrCode } from '../common/QrCode';

const MAX_SIDE = 318;
// The screen's gutters and the hero's padding.
const SURROUND = 72;
// Our idea of the server's time can be two seconds out, and the walk to the reader takes one.
const LAST_MOMENTS_MS = 3000;

function Countdown({ lifeLeft, renewalFailed }) {
  const untilRenewal = Math.min(lifeLeft - (PASS_LIFE_MS - PASS_RENEWAL_MS), PASS_RENEWAL_MS);
  const seconds = (ms) => `${Math.ceil(ms / 1000)} s`;
  const renewal = untilRenewal > 0 ? `New code in ${seconds(untilRenewal)}` : 'Getting a new code';
  return (
    <Stack gap={8}>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${Math.ceil((Math.max(untilRenewal, 0) / PASS_RENEWAL_MS) * 100)}%` },
          ]}
        />
      </View>
      <AppText variant="caption" color="onHeroSoft" role="timer" centred>
        {renewalFailed
          ? `Can't renew. This code works for ${seconds(lifeLeft - LAST_MOMENTS_MS)}`
          : renewal}
      </AppText>
    </Stack>
  );
}

const OFFLINE = 'A code needs a connection. It appears here as soon as you are back online.';

function NoCode({ query, side }) {
  const problem = useOffline() ? OFFLINE : query.error?.message;
  return (
    <Stack align="center" style={styles.gap(side)}>
      {problem ? (
        <>
          <Icon name="cloud-offline-outline" size={36} color="onHero" />
          <AppText variant="section" color="onHero" centred>
            No code right now
          </AppText>
          <AppText color="onHeroSoft" role="alert" centred>
            {problem}
          </AppText>
          <Button
            label="Try again"
            kind="onHero"
            icon="refresh"
            compact
            busy={query.isFetching}
            onPress={query.refetch}
          />
        </>
      ) : (
        <Spinner size="large" color="onHero" />
      )}
    </Stack>
  );
}

/** The live code for an office plan. An expired one is never drawn. */
export function PassCode({ plan }) {
  const side = Math.min(useWindowDimensions().width - SURROUND, MAX_SIDE);
  const query = usePass(plan);
  const lifeLeft = new Date(query.data?.expiresAt ?? 0) - useNow(500);
  const withdrawn = query.error?.status === 422;
  const isLive = !withdrawn && lifeLeft > LAST_MOMENTS_MS;
  useBrightScreen(isLive);
  if (!isLive) return <NoCode query={query} side={side} />;
  return (
    <>
      <View accessible role="img" aria-label="Entry pass code" style={styles.paper(side)}>
        <QrCode value={query.data.token} size={side * 0.82} />
      </View>
      <Countdown lifeLeft={lifeLeft} renewalFailed={query.isError} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  paper: (side) => ({
    height: side,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.paper,
  }),
  gap: (side) => ({
    minHeight: side + 48,
    padding: 20,
    justifyContent: 'center',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.heroGlass,
  }),
  track: { height: 6, borderRadius: 3, backgroundColor: theme.colors.heroGlass },
  bar: { height: 6, borderRadius: 3, backgroundColor: theme.colors.gold },
}));
