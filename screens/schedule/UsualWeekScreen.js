import { likelySite } from '@hereabouts/domain/planRules';
import { usualWeek } from '@hereabouts/domain/schemas/usualWeek';
import { PAUSED_BECAUSE, deskAllowance } from '@hereabouts/domain/usualWeek';
import { counted } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../component/common/AppText';
import { BoundField } from '../../component/common/BoundField';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { Card } from '../../component/common/Card';
import { PendingScreen } from '../../component/common/PendingScreen';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { SwitchRow } from '../../component/common/SwitchRow';
import { UnsavedGuard } from '../../component/common/UnsavedGuard';
import { UsualDays } from '../../component/usualWeek/UsualDays';
import { WORKING_WEEKDAYS } from '../../constants/weekdays';
import { useConfirm } from '../../context/ConfirmContext';
import { useAccount } from '../../hooks/useAccount';
import { useSaveUsualWeek, useUsualWeek } from '../../hooks/useUsualWeek';
import { showDone } from '../../utils/toast';

const TITLE = 'Usual week';

const STOP_QUESTION = {
  title: 'Stop your usual week?',
  message:
    'The days that it filled become unplanned, and their desks are cancelled. Days that you changed yourself stay.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep it',
  danger: true,
};

function savedMessage({ days, moreDesksAtMidnight }) {
  if (days.length === 0) return 'Usual week stopped';
  return moreDesksAtMidnight
    ? 'Saved. Desks for later days are booked tonight.'
    : 'Usual week saved';
}

const deskCaption = (allowance) =>
  allowance > 0
    ? `Your best match, up to ${counted(allowance, 'office day')} ahead`
    : "Your site's booking limit is too low for this.";

/** Every day of the form holds a site that exists, ready for when it is made an office day. */
function formValues({ autoBook, days }, defaults, sites) {
  if (days.length === 0) {
    const remote = ({ weekday }) => ({ weekday, status: 'remote', ...defaults });
    return { autoBook: true, days: WORKING_WEEKDAYS.map(remote) };
  }
  const siteOf = (day) => sites.find(({ id }) => id === day.siteId)?.id ?? defaults.siteId;
  return { autoBook, days: days.map((day) => ({ ...day, siteId: siteOf(day) })) };
}

function WeekForm({ week }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const site = likelySite(account.sites, account);
  const { defaultStart: start, defaultEnd: end } = account.preference;
  const defaults = { siteId: site.id, start, end };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(usualWeek),
    defaultValues: formValues(week, defaults, account.sites),
  });
  const save = useSaveUsualWeek({
    inline: true,
    onDone: (saved) => showDone(savedMessage(saved)),
  });

  // An effect, so that the guard has let go by the time the screen leaves.
  useEffect(() => {
    if (save.isSuccess) navigation.popTo('Tabs', { screen: 'Schedule' });
  }, [save.isSuccess, navigation]);

  async function stop() {
    if (await confirm(STOP_QUESTION)) save.mutate({ autoBook: false, days: [] });
  }

  const footer = (
    <>
      <Callout message={save.error?.message} />
      <Button
        label={week.paused ? 'Save and resume' : 'Save usual week'}
        needsConnection
        busy={save.isPending}
        onPress={handleSubmit((fields) => save.mutate(fields))}
      />
    </>
  );

  return (
    <Screen back title={TITLE} footer={footer}>
      <UnsavedGuard unsaved={formState.isDirty && !save.isSuccess} />
      <ScrollBody>
        {week.paused ? (
          <Callout tone="warning" icon="pause-circle" message={`Paused. ${PAUSED_BECAUSE}`} />
        ) : (
          <AppText color="textSoft">
            Set it once and your days fill themselves. It never touches a day that you changed.
          </AppText>
        )}
        <Card>
          <BoundField
            control={control}
            name="autoBook"
            as={SwitchRow}
            label="Book my desk"
            caption={deskCaption(deskAllowance(site))}
            icon="desktop-outline"
          />
        </Card>
        <BoundField control={control} name="days" as={UsualDays} defaults={defaults} />
        {week.days.length > 0 && (
          <Button label="Stop usual week" kind="danger" needsConnection onPress={stop} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export default function UsualWeekScreen() {
  const query = useUsualWeek();
  if (query.data) return <WeekForm week={query.data} />;
  return <PendingScreen title={TITLE} query={query} />;
}
