import { StackActions, useLinkProps, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { IconButton } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Row, Stack } from '../../../component/common/Layout';
import { OptionChip } from '../../../component/common/OptionChip';
import { useRefreshFailed } from '../../hooks/useRefreshFailed';
import { rem, share } from '../../styles/textSize';

const NARROW = 600;
const OUTDATED =
  "The server isn't answering, so this page may be out of date. It will catch up by itself.";

function Tab({ to, params, label }) {
  const selected = useRoute().name === to;
  const link = useLinkProps({ screen: to, params, action: StackActions.push(to, params) });
  return (
    <OptionChip
      label={label}
      selected={selected}
      aria-checked={undefined}
      aria-current={selected ? 'page' : undefined}
      {...link}
    />
  );
}

function UpButton({ to, params, label }) {
  const navigation = useNavigation();
  return (
    <IconButton
      label={`Back to ${label}`}
      icon="chevron-back"
      onPress={() => navigation.push(to, params)}
    />
  );
}

/**
 * The frame of every page. `actions` are buttons. `parent` is the page above, and `tabs` are
 * sibling pages, each `{ to, params?, label }`.
 */
export function Page({ eyebrow, title, parent, actions, tabs, children }) {
  const narrow = useWindowDimensions().width < NARROW;
  const outdated = useRefreshFailed();
  const content = useRef(null);
  // The keyboard follows a link to its page, unless a field there has taken it already.
  useEffect(() => {
    if (!content.current.contains(document.activeElement))
      content.current.focus({ preventScroll: true });
  }, []);
  return (
    <View role="main" style={styles.page}>
      {outdated && (
        <View style={styles.notice}>
          <Callout tone="warning" icon="cloud-offline" message={OUTDATED} />
        </View>
      )}
      <ScrollView>
        <Stack ref={content} tabIndex={-1} gap={14} style={styles.content(narrow)}>
          <Row wrap>
            {parent && <UpButton {...parent} />}
            <Stack gap={1} style={styles.heading}>
              <AppText variant="eyebrow" color="action">
                {eyebrow}
              </AppText>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            </Stack>
            <Row wrap gap={8} style={styles.actions}>
              {actions}
            </Row>
          </Row>
          {tabs && (
            <Row wrap gap={8}>
              {tabs.map((tab) => (
                <Tab key={tab.to} {...tab} />
              ))}
            </Row>
          )}
          {children}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  page: { flex: 1, backgroundColor: theme.colors.background },
  notice: { padding: 8 },
  content: (narrow) => ({
    width: '100%',
    maxWidth: rem(1440),
    alignSelf: 'center',
    padding: narrow ? 12 : 28,
    _web: { outline: 'none' },
  }),
  heading: share(240),
  actions: { flexShrink: 1 },
}));
