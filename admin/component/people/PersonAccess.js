import { TitledSection } from '../../../component/common/TitledSection';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDeactivate, useReactivate, useUnlinkSignOn } from '../../hooks/useRoster';
import { ActionCard } from '../common/ActionCard';

const EFFECTS =
  'They are signed out at once, their bookings are cancelled, and time off that awaits them passes to the admins.';

function SignOnLink({ id, name }) {
  const confirm = useConfirm();
  const unlink = useUnlinkSignOn();
  const question = {
    title: `Unlink ${name}?`,
    message:
      'They are signed out. The next company account to sign in with their address becomes theirs.',
    confirmLabel: 'Unlink and sign out',
    danger: true,
  };
  return (
    <ActionCard
      icon="link-outline"
      title="Linked to a single sign-on account"
      caption="Unlink it if your provider has given them a new account and they can't get in."
      action={{
        label: 'Unlink',
        busy: unlink.isPending,
        onPress: async () => (await confirm(question)) && unlink.mutate(id),
      }}
    />
  );
}

export function PersonAccess({ person: { id, name, active, signOnLinked } }) {
  const confirm = useConfirm();
  const deactivate = useDeactivate();
  const reactivate = useReactivate();

  async function askToDeactivate() {
    const question = {
      title: `Deactivate ${name}?`,
      message: EFFECTS,
      confirmLabel: 'Deactivate',
      danger: true,
    };
    if (await confirm(question)) deactivate.mutate({ id });
  }

  return (
    <TitledSection title="Access">
      {active ? (
        <ActionCard
          icon="lock-open-outline"
          tone="success"
          title="Can sign in"
          caption="Deactivate someone who has left. Their history is kept, and you can bring them back."
          action={{
            label: 'Deactivate',
            kind: 'danger',
            busy: deactivate.isPending,
            onPress: askToDeactivate,
          }}
        />
      ) : (
        <ActionCard
          icon="lock-closed-outline"
          tone="warning"
          title="Can't sign in"
          caption="Colleagues no longer see them. Cancelled bookings don't come back with them."
          action={{
            label: 'Reactivate',
            busy: reactivate.isPending,
            onPress: () => reactivate.mutate(id),
          }}
        />
      )}
      {signOnLinked && <SignOnLink id={id} name={name} />}
    </TitledSection>
  );
}
