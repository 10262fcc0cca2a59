import { preferenceEdit } from '@hereabouts/domain/schemas/account';
import { defaultHoursForm } from '@hereabouts/domain/schemas/preferences';
import { featureLabel } from '@hereabouts/domain/wording';
import { useAccount, useEditPreference } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { BoundField } from '../common/BoundField';
import { Callout } from '../common/Callout';
import { HoursFields } from '../common/DateTimeInputs';
import { ChipGroup } from '../common/OptionChip';
import { SettingSheet } from './SettingSheet';

export const NO_FAVOURITE = 'No favourite';

function PreferenceSheet({ names, about, schema = preferenceEdit, children, ...sheet }) {
  const { preference } = useAccount();
  return (
    <SettingSheet
      {...sheet}
      schema={schema}
      values={Object.fromEntries(names.map((name) => [name, preference[name]]))}
      change={useEditPreference({ done: 'Saved', inline: true })}
    >
      {(control) => (
        <>
          <AppText color="textSoft">{about}</AppText>
          {children(control)}
        </>
      )}
    </SettingSheet>
  );
}

export function FavouriteSiteSheet(sheet) {
  const options = [
    ...useAccount().sites.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: NO_FAVOURITE },
  ];
  return (
    <PreferenceSheet
      {...sheet}
      names={['defaultSiteId']}
      about="Offered first when you plan an office day or book a space."
    >
      {(control) => (
        <BoundField
          control={control}
          name="defaultSiteId"
          as={ChipGroup}
          label="Site"
          options={options}
        />
      )}
    </PreferenceSheet>
  );
}

export function DeskFeaturesSheet(sheet) {
  const { sites, preference } = useAccount();
  const onOffer = sites.flatMap(({ featuresByType }) => featuresByType.desk ?? []);
  // One that no desk has any more stays in the list, so that it can be switched off.
  const options = [...new Set([...onOffer, ...preference.deskFeatures])]
    .sort()
    .map((value) => ({ value, label: featureLabel(value) }));
  return (
    <PreferenceSheet
      {...sheet}
      names={['deskFeatures']}
      about="Desks that have these are suggested first."
    >
      {(control) =>
        options.length > 0 ? (
          <BoundField
            multiple
            control={control}
            name="deskFeatures"
            as={ChipGroup}
            label="Features"
            options={options}
          />
        ) : (
          <Callout
            tone="neutral"
            message="Your workplace team hasn't listed any desk features yet."
          />
        )
      }
    </PreferenceSheet>
  );
}

export function DefaultHoursSheet(sheet) {
  return (
    <PreferenceSheet
      {...sheet}
      names={['defaultStart', 'defaultEnd']}
      schema={defaultHoursForm}
      about="New plans and bookings start from these. Days you've already planned keep their hours."
    >
      {(control) => <HoursFields control={control} start="defaultStart" end="defaultEnd" />}
    </PreferenceSheet>
  );
}
