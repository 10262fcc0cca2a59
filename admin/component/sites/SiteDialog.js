import { DEFAULT_POLICY } from '@hereabouts/domain/model';
import { newSite } from '@hereabouts/domain/schemas/sites';
import { Stack } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { SwitchRow } from '../../../component/common/SwitchRow';
import { useAccount } from '../../../hooks/useAccount';
import { useSaveSite } from '../../hooks/useSites';
import { Columns } from '../common/Columns';
import { Field, TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';
import { Hint } from '../common/Hint';
import { TimezoneLookup } from '../common/TimezoneLookup';

const NEW_SITE = {
  name: '',
  lat: null,
  lng: null,
  geofenceRadiusM: 150,
  capacity: 100,
  requiresBooking: true,
  entryMode: 'qr',
  gateInstructions: null,
  policy: DEFAULT_POLICY,
};

export const ENTRY_WORDS = { qr: 'QR pass', none: 'No pass' };
const ENTRY_OPTIONS = Object.entries(ENTRY_WORDS).map(([value, label]) => ({ value, label }));

// As a map service copies a place: "51.5079, -0.0957".
const COORDINATE_PAIR = /^\s*(-?\d+\.\d+),\s*(-?\d+\.\d+)\s*$/;

const Figure = (props) => <TextField inputMode="numeric" {...props} />;

function Place({ setValue }) {
  function splitPair(typed) {
    const [, lat, lng] = typed.match(COORDINATE_PAIR) ?? [];
    if (!lat) return;
    setValue('lat', lat);
    setValue('lng', lng, { shouldValidate: true });
  }
  return (
    <Stack>
      <TextField name="name" label="Name" autoComplete="off" autoFocus />
      <Field name="timezone" as={TimezoneLookup} label="Time zone" />
      <Columns>
        <Figure name="capacity" label="People a day" />
        <Figure name="geofenceRadiusM" label="Arrival radius (m)" />
      </Columns>
      <Columns>
        <TextField name="lat" label="Latitude" placeholder="Optional" onChanged={splitPair} />
        <TextField name="lng" label="Longitude" placeholder="Optional" />
      </Columns>
      <Hint>
        Auto check-in needs the location. You can paste both numbers from a map into Latitude.
      </Hint>
      <Field
        name="requiresBooking"
        as={SwitchRow}
        label="Desks are booked"
        caption="An office day prompts for a desk"
      />
    </Stack>
  );
}

function Rules() {
  return (
    <Stack>
      <Columns>
        <Figure name="policy.maxDaysAhead" label="Book ahead (days)" />
        <Figure name="policy.maxHours" label="Longest (hours)" />
      </Columns>
      <Columns>
        <Figure name="policy.checkInGraceMin" label="Check-in grace (min)" />
        <Figure name="policy.maxActiveBookingsPerUser" label="Bookings per person" />
      </Columns>
      <Hint>
        Lower limits leave existing plans and bookings alone. A new grace period holds for all of
        them.
      </Hint>
      <Field titled name="entryMode" as={ChipGroup} label="Entry" options={ENTRY_OPTIONS} />
      <TextField
        multiline
        name="gateInstructions"
        label="Gate instructions"
        placeholder="Which door to use, and what to do there"
      />
    </Stack>
  );
}

export function SiteDialog({ site = NEW_SITE, onSaved, onClose }) {
  const { timezone } = useAccount().organisation;
  return (
    <FormDialog
      title={site.id ? `Edit ${site.name}` : 'Add a site'}
      width={860}
      schema={newSite}
      values={{ timezone, ...site }}
      save={useSaveSite(site, onSaved)}
      onClose={onClose}
    >
      {(form) => (
        <Columns least={300} gap={24}>
          <Place {...form} />
          <Rules />
        </Columns>
      )}
    </FormDialog>
  );
}
