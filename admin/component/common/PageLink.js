import { StackActions, useLinkProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Touchable } from '../../../component/common/Touchable';

/** A real link to the page named `to`, so it can be copied or opened in another tab. */
export function PageLink({ to, params, label, children, ...rest }) {
  const link = useLinkProps({ screen: to, params, action: StackActions.push(to, params) });
  return (
    <Touchable label={label} style={styles.link} {...link} {...rest}>
      {children ?? (
        <AppText variant="control" color="action">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: { flexShrink: 1, justifyContent: 'center', minHeight: theme.target },
}));
