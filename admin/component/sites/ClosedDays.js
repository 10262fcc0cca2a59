import { newClosure } from '@hereabouts/domain/schemas/sites';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { fullDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Button } from '../../../component/common/Button';
import { Card } from '../../../component/common/Card';
import { DateInput } from '../../../component/common/DateTimeInputs';
import { InfoRow } from '../../../component/common/InfoRow';
import { TitledSection } from '../../../component/common/TitledSection';
import { useNow } from '../../../hooks/useNow';
import { useCloseSite, useReopenSite } from '../../hooks/useSites';
import { Columns } from '../common/Columns';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';

const datesOf = ({ startDate, endDate }) =>
  [...new Set([startDate, endDate])].map(fullDate).join(' – ');

const DayInput = (props) => <DateInput text={fullDate(props.value)} {...props} />;

function ClosureDialog({ site, today, onClose }) {
  const tomorrow = addDays(today, 1);
  return (
    <FormDialog
      title={`Close ${site.name}`}
      schema={newClosure}
      values={{ startDate: tomorrow, endDate: tomorrow, reason: '' }}
      save={useCloseSite(site.id)}
      onClose={onClose}
    >
      {({ getValues, setValue }) => (
        <>
          <TextField name="reason" label="Reason" placeholder="Such as Public holiday" autoFocus />
          <Columns least={180}>
            <Field
              name="startDate"
              as={DayInput}
              label="First day"
              minimum={today}
              onChanged={(date) => date > getValues('endDate') && setValue('endDate', date)}
            />
            <Field name="endDate" as={DayInput} label="Last day" minimum={today} />
          </Columns>
          <Hint>
            Everyone sees the reason. Bookings on these days are cancelled, office days become
            remote, and those people are told.
          </Hint>
        </>
      )}
    </FormDialog>
  );
}

export function ClosedDays({ site }) {
  const today = dateIn(useNow(), site.timezone);
  const reopen = useReopenSite();
  const [adding, setAdding] = useState(false);
  const coming = site.closures.filter(({ endDate }) => endDate >= today);
  return (
    <TitledSection
      title="Closed days"
      link={{ label: 'Add closed days', icon: 'add', onPress: () => setAdding(true) }}
    >
      {coming.map((closure) => (
        <Card
          key={closure.startDate}
          action={
            <Button
              label="Reopen"
              spoken={`Reopen on ${datesOf(closure)}`}
              kind="link"
              compact
              disabled={reopen.isPending}
              onPress={() => reopen.mutate({ siteId: site.id, ...closure })}
            />
          }
        >
          <InfoRow
            icon="lock-closed-outline"
            tone="warning"
            title={closure.reason}
            caption={datesOf(closure)}
          />
        </Card>
      ))}
      {coming.length === 0 && (
        <Card>
          <InfoRow
            icon="calendar-outline"
            tone="neutral"
            title="No closed days ahead"
            caption="Add holidays and building work, so that nobody plans to come in."
          />
        </Card>
      )}
      {adding && <ClosureDialog site={site} today={today} onClose={() => setAdding(false)} />}
    </TitledSection>
  );
}
