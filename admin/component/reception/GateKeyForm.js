import { gateKeyForm } from '@hereabouts/domain/schemas/entry';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Card } from '../../../component/common/Card';
import { Stack } from '../../../component/common/Layout';
import { Logo } from '../../../component/common/Logo';
import { useSavingForm } from '../../hooks/useSavingForm';
import { rem } from '../../styles/textSize';
import { FormScope, TextField } from '../common/Field';

export function GateKeyForm({ open }) {
  const form = useSavingForm({ schema: gateKeyForm, save: open, defaultValues: { key: '' } });
  return (
    <ScrollView role="main" style={styles.ground}>
      <Stack style={styles.column}>
        <Card>
          <Stack gap={16} style={styles.form}>
            <Logo size={52} />
            <AppText variant="title" role="heading">
              Open reception
            </AppText>
            <AppText variant="lead" color="textSoft">
              Paste the gate key for your site. A workplace admin makes one on the page of that
              site.
            </AppText>
            <FormScope value={form}>
              <TextField
                name="key"
                label="Gate key"
                icon="key-outline"
                autoComplete="off"
                autoFocus
                secureTextEntry
              />
            </FormScope>
            <Callout message={form.failure} />
            <Button label="Open reception" busy={open.isPending} onPress={form.submit} />
          </Stack>
        </Card>
        <Button label="Sign in as an admin" kind="link" onPress={() => location.assign('/admin')} />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  ground: { backgroundColor: theme.colors.background },
  column: {
    width: '100%',
    maxWidth: rem(472),
    alignSelf: 'center',
    padding: theme.gutter,
    paddingTop: 120,
  },
  form: { padding: 12 },
}));
