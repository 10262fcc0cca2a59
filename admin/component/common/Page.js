import { StackActions, useLinkProps, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../../component/common/Button';
import { Row, Stack } from '../../../component/common/Layout';
import { OptionChip } from '../../../component/common/OptionChip';
import { Heading } from '../../../component/common/Screen';

const NARROW = 600;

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
  const content = useRef(null);
  // The keyboard follows a link to its page, unless a field there has taken it already.
  useEffect(() => {
    if (!content.current.contains(document.activeElement))
      content.current.focus({ preventScroll: true });
  }, []);
  return (
    <View role="main" style={styles.page}>
      <ScrollView>
        <Stack ref={content} tabIndex={-1} gap={14} style={styles.content(narrow)}>
          <Row wrap>
            {parent && <UpButton {...parent} />}
            <View style={styles.heading}>
              <Heading eyebrow={eyebrow} title={title} />
            </View>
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
  content: (narrow) => ({
    width: '100%',
    maxWidth: 1440,
    alignSelf: 'center',
    padding: narrow ? 12 : 28,
    _web: { outline: 'none' },
  }),
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  actions: { flexShrink: 1 },
}));
