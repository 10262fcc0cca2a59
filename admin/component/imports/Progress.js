import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Spinner } from '../../../component/common/Icon';
import { Row, Stack } from '../../../component/common/Layout';

/** How much of a file has been `sent`, from 0 to 1, and then what the server is `working` on. */
export function Progress({ sent, working }) {
  const percent = Math.round(sent * 100);
  return (
    <Stack gap={8}>
      <Row gap={8}>
        <Spinner />
        <AppText variant="label" color="textSoft" aria-live="polite">
          {percent < 100 ? `Sending the file, ${percent}%` : `${working}…`}
        </AppText>
      </Row>
      <View role="progressbar" aria-label="File sent" aria-valuenow={percent} style={styles.track}>
        <View style={styles.bar(percent)} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { overflow: 'hidden', borderRadius: 3, backgroundColor: theme.colors.actionSoft },
  bar: (percent) => ({ width: `${percent}%`, height: 6, backgroundColor: theme.colors.fill }),
}));
