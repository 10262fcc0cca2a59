import { feature } from '@hereabouts/domain/schemas/spaces';
import { featureLabel } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { Callout } from '../../../component/common/Callout';
import { Row, Stack } from '../../../component/common/Layout';
import { OptionChip } from '../../../component/common/OptionChip';
import { TextBox } from '../../../component/common/TextBox';
import { useAccount } from '../../../hooks/useAccount';
import { Field } from '../common/Field';

const TO_START_WITH = {
  desk: ['Standing', 'Two screens', 'Window', 'Step-free'],
  room: ['Screen', 'Video calls', 'Whiteboard'],
};

/** Offers the features that the organisation uses for these `types` of space, and takes new ones. */
function FeaturePicker({ label, types, value, onChange }) {
  const { sites } = useAccount();
  const [own, setOwn] = useState(value);
  const [typed, setTyped] = useState(null);
  const inUse = types.flatMap((type) => sites.flatMap((site) => site.featuresByType[type] ?? []));
  const offered = [
    ...new Set([...types.flatMap((type) => TO_START_WITH[type] ?? []), ...inUse, ...own, ...value]),
  ];
  const entry = typed?.trim() ? feature.safeParse(typed) : {};

  function finishTyping() {
    if (entry.error) return;
    setTyped(null);
    if (!entry.data) return;
    const added =
      offered.find((one) => one.toLowerCase() === entry.data.toLowerCase()) ?? entry.data;
    setOwn([...own, added]);
    onChange([...new Set([...value, added])]);
  }

  return (
    <Stack gap={8}>
      <Row wrap gap={6} role="group" aria-label={label}>
        {offered.map((one) => (
          <OptionChip
            key={one}
            role="checkbox"
            label={featureLabel(one)}
            selected={value.includes(one)}
            onPress={() =>
              onChange(
                value.includes(one) ? value.filter((other) => other !== one) : [...value, one],
              )
            }
          />
        ))}
        <OptionChip label="Other" icon="add" onPress={() => setTyped('')} />
      </Row>
      {typed !== null && (
        <TextBox
          autoFocus
          label="New feature"
          placeholder="Type it and press Enter"
          value={typed}
          invalid={Boolean(entry.error)}
          onChange={setTyped}
          onSubmitEditing={finishTyping}
          onBlur={finishTyping}
        />
      )}
      <Callout message={entry.error?.issues[0].message} />
    </Stack>
  );
}

export const FeaturesField = ({ types }) => (
  <Field titled name="features" as={FeaturePicker} label="Features" types={types} />
);
