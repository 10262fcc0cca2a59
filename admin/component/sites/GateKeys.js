import { newGateKey } from '@hereabouts/domain/schemas/entry';
import { dateAndTime } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Card } from '../../../component/common/Card';
import { Dialog } from '../../../component/common/Dialog';
import { InfoRow } from '../../../component/common/InfoRow';
import { Loaded } from '../../../component/common/Placeholder';
import { TitledSection } from '../../../component/common/TitledSection';
import { useGateKeys, useMakeGateKey, useRevokeGateKey } from '../../hooks/useSites';
import { CopyBox } from '../common/CopyBox';
import { TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';

function NewKey({ made, onClose }) {
  return (
    <Dialog title={`Key for ${made.name}`} width={620} onClose={onClose}>
      <Callout tone="warning" message="Copy the key now. It won't be shown again." />
      <CopyBox label="Gate key" value={made.key} />
      <CopyBox label="Reception page" value={`${location.origin}/admin/reception`} />
      <CopyBox label="Site id" value={made.siteId} />
      <Hint>A receptionist opens the page with the key. A gate sends the key and the site id.</Hint>
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}

function KeyCard({ gateKey: { id, name, lastUsedAt }, timezone }) {
  const revoke = useRevokeGateKey();
  const question = {
    title: `Revoke the key for ${name}?`,
    message: 'Whatever uses it stops admitting people at once.',
    confirmLabel: 'Revoke',
    cancelLabel: 'Keep it',
    danger: true,
  };
  return (
    <Card
      action={
        <Button
          label="Revoke"
          spoken={`Revoke ${name}`}
          kind="link"
          compact
          busy={revoke.isPending}
          onPress={() => revoke.ask(id, question)}
        />
      }
    >
      <InfoRow
        icon="key-outline"
        tone="success"
        title={name}
        caption={lastUsedAt ? `Last used ${dateAndTime(lastUsedAt, timezone)}` : 'Not used yet'}
      />
    </Card>
  );
}

export function GateKeys({ site }) {
  const query = useGateKeys(site.id);
  const [adding, setAdding] = useState(false);
  const [made, setMade] = useState(null);
  const make = useMakeGateKey(setMade);
  return (
    <TitledSection
      title="Gate keys"
      link={{ label: 'Add gate key', icon: 'add', onPress: () => setAdding(true) }}
    >
      <Loaded query={query}>
        {({ items }) => (
          <>
            {items.map((gateKey) => (
              <KeyCard key={gateKey.id} gateKey={gateKey} timezone={site.timezone} />
            ))}
            <Card>
              {items.length > 0 ? (
                <>
                  <CopyBox label="Site id" value={site.id} />
                  <Hint>
                    A turnstile sends this with its key. A receptionist needs only the key.
                  </Hint>
                </>
              ) : (
                <InfoRow
                  icon="key-outline"
                  tone="neutral"
                  title="No gate keys yet"
                  caption="A key lets a receptionist or a turnstile check passes here, with no admin rights."
                />
              )}
            </Card>
          </>
        )}
      </Loaded>
      {adding && (
        <FormDialog
          title="Add a gate key"
          width={420}
          schema={newGateKey}
          values={{ siteId: site.id, name: '' }}
          save={make}
          submitLabel="Make key"
          onClose={() => setAdding(false)}
        >
          <TextField
            name="name"
            label="Name"
            placeholder="Such as Front desk"
            autoComplete="off"
            autoFocus
          />
        </FormDialog>
      )}
      {made && !adding && <NewKey made={made} onClose={() => setMade(null)} />}
    </TitledSection>
  );
}
