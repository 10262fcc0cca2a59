import { organisationDetails } from '@hereabouts/domain/schemas/organisation';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Stack } from '../../../component/common/Layout';
import { Loaded } from '../../../component/common/Placeholder';
import { useAccount } from '../../../hooks/useAccount';
import { ActionCard } from '../../component/common/ActionCard';
import { Field, TextField } from '../../component/common/Field';
import { FormDialog } from '../../component/common/FormDialog';
import { Hint } from '../../component/common/Hint';
import { Page } from '../../component/common/Page';
import { TimezoneLookup, zoneName } from '../../component/common/TimezoneLookup';
import { OrganisationSettings } from '../../component/settings/OrganisationSettings';
import { SignOnSection } from '../../component/settings/SignOnSection';
import { useEditSettings, useSettings } from '../../hooks/useOrganisation';
import { rem } from '../../styles/textSize';

function DetailsDialog({ settings: { name, timezone }, onClose }) {
  const save = useEditSettings({ inline: true });
  return (
    <FormDialog
      title="Name and time zone"
      schema={organisationDetails}
      values={{ name, timezone }}
      save={save}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus />
      <Field name="timezone" as={TimezoneLookup} label="Time zone" />
      <Hint>
        New sites start in this zone. The sites that you have keep their own, so no booking moves.
      </Hint>
    </FormDialog>
  );
}

export default function SettingsPage() {
  const query = useSettings();
  const [editing, setEditing] = useState(false);
  return (
    <Page eyebrow={useAccount().organisation.name} title="Settings">
      <Loaded query={query}>
        {(settings) => (
          <Stack gap={14} style={styles.column}>
            <ActionCard
              icon="business-outline"
              title={settings.name}
              caption={`Time zone: ${zoneName(settings.timezone)}`}
              action={{
                label: 'Edit',
                spoken: 'Edit name and time zone',
                onPress: () => setEditing(true),
              }}
            />
            <OrganisationSettings settings={settings} />
            <SignOnSection />
            {editing && <DetailsDialog settings={settings} onClose={() => setEditing(false)} />}
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ column: { maxWidth: rem(900) } });
