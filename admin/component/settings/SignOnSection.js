import { dateAndTime, dotted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { MenuCard } from '../../../component/common/MenuCard';
import { Loaded } from '../../../component/common/Placeholder';
import { SwitchRow } from '../../../component/common/SwitchRow';
import { TitledSection } from '../../../component/common/TitledSection';
import { useAccount } from '../../../hooks/useAccount';
import {
  useRemoveSignOn,
  useSignOnSettings,
  useSignOnTrial,
  useSwitchSignOn,
} from '../../hooks/useSignOnSettings';
import { ActionCard } from '../common/ActionCard';
import { SettingRow } from '../common/SettingRow';
import { OPENS_IN, SignOnDialog } from './SignOnDialog';

const REMOVAL = {
  title: 'Remove this provider?',
  message: 'Its client secret is forgotten, and people sign in by code. Nobody is signed out.',
  confirmLabel: 'Remove provider',
  danger: true,
};

function Provider({ signOn: { issuer, clientId, opensIn, provenAt, enabled }, trial, onEdit }) {
  const { user, organisation } = useAccount();
  const switching = useSwitchSignOn();
  const remove = useRemoveSignOn();
  const askToRemove = () => remove.ask(null, REMOVAL);
  return (
    <MenuCard>
      <SettingRow
        icon="shield-checkmark-outline"
        title={issuer}
        caption={dotted(clientId, OPENS_IN[opensIn])}
      >
        <Button label="Remove" kind="quiet" compact busy={remove.isPending} onPress={askToRemove} />
        <Button label="Edit" spoken="Edit provider" kind="soft" compact onPress={onEdit} />
      </SettingRow>
      <SettingRow
        icon={provenAt ? 'checkmark' : 'flask-outline'}
        tone={provenAt ? 'success' : 'warning'}
        title="Trial sign-in"
        caption={
          provenAt
            ? `Passed on ${dateAndTime(provenAt, organisation.timezone)}.`
            : `Sign in once as ${user.email}, so that a mistake can't lock everyone out.`
        }
      >
        <Button
          label="Try signing in"
          kind={provenAt ? 'soft' : 'primary'}
          compact
          busy={trial.busy}
          onPress={trial.start}
        />
      </SettingRow>
      {trial.error && <Callout message={trial.error.message} />}
      <SwitchRow
        icon="log-in-outline"
        label="Use single sign-on"
        caption={
          provenAt
            ? 'Everyone signs in through the provider, and no codes are sent.'
            : 'This can be switched on once a trial has passed.'
        }
        value={enabled}
        disabled={!provenAt}
        onChange={switching.mutate}
      />
    </MenuCard>
  );
}

export function SignOnSection() {
  const query = useSignOnSettings();
  const trial = useSignOnTrial();
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <TitledSection title="Single sign-on">
      <Loaded query={query}>
        {(signOn) => (
          <>
            {!signOn.redirectUri && (
              <Callout
                tone="action"
                message="To use single sign-on, ask whoever runs this server to set its PUBLIC_URL."
              />
            )}
            {signOn.configured ? (
              <Provider signOn={signOn} trial={trial} onEdit={edit} />
            ) : (
              <ActionCard
                icon="shield-checkmark-outline"
                title="No provider yet"
                caption="Let people sign in with their company account, through OpenID Connect."
                action={{
                  label: 'Connect a provider',
                  disabled: !signOn.redirectUri,
                  onPress: edit,
                }}
              />
            )}
            {editing && (
              <SignOnDialog
                signOn={signOn}
                onSaved={trial.reset}
                onClose={() => setEditing(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </TitledSection>
  );
}
