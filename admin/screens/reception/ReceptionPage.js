import { useNavigation, useRoute } from '@react-navigation/native';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { Loaded, Placeholder } from '../../../component/common/Placeholder';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSignIn } from '../../../context/SignInContext';
import { Page } from '../../component/common/Page';
import { FrontDesk } from '../../component/reception/FrontDesk';
import { GateKeyForm } from '../../component/reception/GateKeyForm';
import { useGate, useGateKey } from '../../hooks/useGate';

const FORGET_QUESTION = {
  title: 'Forget the gate key?',
  message: 'Reception opens again on this computer only with a gate key.',
  confirmLabel: 'Forget it',
  danger: true,
};

function Reception({ onForgetKey }) {
  const confirm = useConfirm();
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const gate = useGate();
  const { sites = [], keyName } = gate.data ?? {};
  const site = sites.find(({ id }) => id === params?.siteId) ?? sites[0];
  const revoked = gate.error?.code === 'unknown_gate_key';
  const askToForget = async () => (await confirm(FORGET_QUESTION)) && onForgetKey();

  if (revoked || !site) {
    return (
      <Page title="Reception">
        {revoked ? (
          <Placeholder
            icon="key-outline"
            tone="warning"
            title="This key was revoked"
            message={gate.error.message}
            action={{ label: 'Enter another key', onPress: onForgetKey }}
          />
        ) : (
          <Loaded query={gate}>
            {() => (
              <Placeholder
                icon="business-outline"
                title="There is no site yet"
                message="Add one under Sites and floors, and its reception opens here."
              />
            )}
          </Loaded>
        )}
      </Page>
    );
  }
  return (
    <FrontDesk
      key={site.id}
      site={site}
      keyName={keyName}
      actions={
        onForgetKey && (
          <Button
            label="Forget key"
            icon="lock-closed-outline"
            kind="quiet"
            compact
            onPress={askToForget}
          />
        )
      }
    >
      <Callout message={gate.error?.status === 403 && gate.error.message} />
      {sites.length > 1 && (
        <ChipGroup
          label="Site"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={(siteId) => setParams({ siteId, page: undefined })}
        />
      )}
    </FrontDesk>
  );
}

function ByGateKey() {
  const { held, open, forget } = useGateKey();
  return (
    <Loaded query={held}>
      {(isHeld) => (isHeld ? <Reception onForgetKey={forget} /> : <GateKeyForm open={open} />)}
    </Loaded>
  );
}

export default function ReceptionPage() {
  return useSignIn().status === 'signedIn' ? <Reception /> : <ByGateKey />;
}
