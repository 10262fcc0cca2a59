import { spaceFilterForm } from '@hereabouts/domain/schemas/bookings';
import { featureLabel, longDate } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useSite } from '../../hooks/useAccount';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/Chip';
import { HoursFields } from '../common/DateTimeInputs';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { SiteChoice } from '../schedule/SiteChoice';

export function FilterSheet({ filter, onApply, onClose }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(spaceFilterForm),
    defaultValues: filter,
  });
  const site = useSite(useWatch({ control, name: 'siteId' }));
  const floors = [
    { value: null, label: 'All floors' },
    ...site.floors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const features = (site.featuresByType.desk ?? []).map((value) => ({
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
      <Field
        control={control}
        name="siteId"
        as={SiteChoice}
        label="Site"
        date={filter.date}
        onChanged={forgetOtherSite}
      />
      <HoursFields control={control} />
      {site.floors.length > 1 && (
        <Field
          titled
          control={control}
          name="floorId"
          as={ChipGroup}
          label="Floor"
          options={floors}
        />
      )}
      {features.length > 0 && (
        <Field
          titled
          multiple
          control={control}
          name="features"
          as={ChipGroup}
          label="Features"
          options={features}
        />
      )}
      <Button label="Show results" onPress={handleSubmit(apply)} />
    </Sheet>
  );
}
