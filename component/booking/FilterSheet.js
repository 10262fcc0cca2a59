import { spaceFilterForm } from '@hereabouts/domain/schemas/bookings';
import { featureLabel, longDate } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useSite } from '../../hooks/useAccount';
import { BoundField } from '../common/BoundField';
import { HoursFields } from '../common/DateTimeInputs';
import { ChipGroup } from '../common/OptionChip';
import { Sheet } from '../common/Sheet';
import { scrimFirst } from '../common/SheetHost';
import { SubmitButton } from '../common/SubmitButton';
import { SiteChoice } from '../schedule/SiteChoice';
import { HeadCount } from './HeadCount';

/** `children` are the choices for which the screen has no room. They take effect at once. */
export const FilterSheet = scrimFirst(function FilterSheet({ filter, onApply, onClose, children }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(spaceFilterForm),
    values: filter,
  });
  const site = useSite(useWatch({ control, name: 'siteId' }));
  const floors = [
    { value: null, label: 'All floors' },
    ...site.floors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const features = (site.featuresByType[filter.type] ?? []).map((value) => ({
    value,
    label: featureLabel(value),
  }));

  function forgetOtherSite() {
    setValue('floorId', null);
    setValue('features', []);
  }

  function apply(chosen) {
    onApply(chosen);
    onClose();
  }

  return (
    <Sheet eyebrow={longDate(filter.date)} title="Filters" onClose={onClose}>
      {children}
      <BoundField
        control={control}
        name="siteId"
        as={SiteChoice}
        label="Site"
        date={filter.date}
        onChanged={forgetOtherSite}
      />
      <HoursFields control={control} />
      {(filter.type === 'room' || filter.type === 'team_block') && (
        <BoundField titled control={control} name="capacity" as={HeadCount} label="Capacity" />
      )}
      {site.floors.length > 1 && (
        <BoundField
          titled
          control={control}
          name="floorId"
          as={ChipGroup}
          label="Floor"
          options={floors}
        />
      )}
      {features.length > 0 && (
        <BoundField
          titled
          multiple
          control={control}
          name="features"
          as={ChipGroup}
          label="Features"
          options={features}
        />
      )}
      <SubmitButton label="Show results" onPress={handleSubmit(apply)} />
    </Sheet>
  );
});
