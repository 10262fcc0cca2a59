import { signOnForm, usualSignOnPlace } from '@hereabouts/domain/schemas/signOn';
import { Callout } from '../../../component/common/Callout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { useSaveSignOn } from '../../hooks/useSignOnSettings';
import { CopyBox } from '../common/CopyBox';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';

export const OPENS_IN = { web_view: 'Web view in the app', browser: 'System browser' };

const PLACES = Object.entries(OPENS_IN).map(([value, label]) => ({ value, label }));

export function SignOnDialog({ signOn, onSaved, onClose }) {
  const {
    configured,
    enabled,
    redirectUri,
    issuer = '',
    clientId = '',
    opensIn = 'web_view',
  } = signOn;
  return (
    <FormDialog
      title="Identity provider"
      schema={signOnForm}
      values={{ issuer, clientId, clientSecret: '', opensIn }}
      save={useSaveSignOn(onSaved)}
      onClose={onClose}
    >
      {({ setValue, getFieldState }) => (
        <>
          <CopyBox label="Redirect URI" value={redirectUri} />
          <Hint>
            Register a web application with this address, and enter what your provider gives you.
          </Hint>
          <TextField
            name="issuer"
            label="Issuer"
            placeholder="https://login.example.com"
            autoFocus
            onChanged={(typed) =>
              getFieldState('opensIn').isDirty ||
              setValue('opensIn', usualSignOnPlace(typed.trim()))
            }
          />
          <TextField name="clientId" label="Client ID" autoComplete="off" />
          <TextField
            name="clientSecret"
            label="Client secret"
            placeholder={configured ? 'Leave empty to keep the stored one' : undefined}
            autoComplete="new-password"
            secureTextEntry
          />
          <Field
            titled
            name="opensIn"
            as={ChipGroup}
            label="On a phone, open it in"
            options={PLACES}
          />
          <Hint>Google refuses web views, so it needs the system browser.</Hint>
          {enabled && (
            <Callout
              tone="warning"
              message="A new issuer, client ID or secret switches single sign-on off until it passes another trial."
            />
          )}
        </>
      )}
    </FormDialog>
  );
}
