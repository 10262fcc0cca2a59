import { TitledSection } from '../../../component/common/TitledSection';
import { useDeactivate, useReactivate, useUnlinkSignOn } from '../../hooks/useRoster';
import { ActionCard } from '../common/ActionCard';

const EFFECTS = 'They are signed out at once, and time off that awaits them passes to the admins.';

function SignOnLink({ id, name }) {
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
        onPress: () => unlink.ask(id, question),
      }}
    />
  );
}

export function PersonAccess({ person: { id, name, active, signOnLinked } }) {
  const deactivate = useDeactivate();
  const reactivate = useReactivate();
  const question = {
    title: `Deactivate ${name}?`,
    message: EFFECTS,
    confirmLabel: 'Deactivate',
    danger: true,
  };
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
            onPress: () => deactivate.ask({ id }, question),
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
