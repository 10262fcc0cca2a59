import { useNavigation } from '@react-navigation/native';
import { TitledSection } from '../../../component/common/TitledSection';
import { useDownloadData, useErase, useMailData } from '../../hooks/useRoster';
import { ActionCard } from '../common/ActionCard';

const ERASES = 'Removes their profile, plans, bookings, time off and requests for good.';

export function PersonalData({ person }) {
  const { id, name, email, active } = person;
  const navigation = useNavigation();
  const download = useDownloadData(person);
  const mail = useMailData();
  const erase = useErase(() => navigation.replace('People'));

  const askTo = (mutation, question) => () => mutation.ask(id, question);

  return (
    <TitledSection title="Personal data">
      <ActionCard
        icon="download-outline"
        title="Download their data"
        caption="Everything held about them, except their private notes and the kinds of leave they took."
        action={{ label: 'Download', busy: download.isPending, onPress: download.mutate }}
      />
      <ActionCard
        icon="mail-outline"
        title="Send them a full copy"
        caption="With the private parts too, to their own address."
        action={{
          label: 'Send copy',
          busy: mail.isPending,
          onPress: askTo(mail, {
            title: 'Send a full copy?',
            message: `It goes to ${email}. Be sure that nobody else reads that mailbox.`,
            confirmLabel: 'Send',
          }),
        }}
      />
      <ActionCard
        icon="trash-outline"
        tone="danger"
        title="Erase their data"
        caption={active ? `${ERASES} Deactivate them first.` : ERASES}
        action={{
          label: 'Erase',
          kind: 'danger',
          disabled: active,
          busy: erase.isPending,
          onPress: askTo(erase, {
            title: `Erase ${name}?`,
            message: `${ERASES} Their address is forgotten too, so if it still gets mail it can join as someone new.`,
            confirmLabel: 'Erase for good',
            danger: true,
          }),
        }}
      />
    </TitledSection>
  );
}
