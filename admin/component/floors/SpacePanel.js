import { NEW_SPACE } from '@hereabouts/domain/layoutRules';
import { AppText } from '../../../component/common/AppText';
import { Card } from '../../../component/common/Card';
import { Row, Stack } from '../../../component/common/Layout';
import { OptionChip } from '../../../component/common/OptionChip';
import { SPACE_TYPE } from '../../../constants/booking';
import { Columns } from '../common/Columns';
import { Hint } from '../common/Hint';
import { tallyOf } from '../sites/spaceCounts';
import { ManySpaces } from './ManySpaces';
import { NewSpace, OneSpace } from './OneSpace';
import { DOT_KINDS, SpaceDot } from './SpaceDot';

const KEY_DOT = 26;

const PanelHeading = (props) => <AppText variant="eyebrow" color="textMuted" {...props} />;

function NothingChosen({ floor: { spaces }, selection }) {
  const zones = [...new Set(spaces.flatMap(({ zone }) => zone ?? []))].sort();
  return (
    <>
      <AppText variant="section" role="heading" aria-level={2}>
        On this floor
      </AppText>
      <AppText color="textSoft">
        {tallyOf(spaces) || 'Nothing yet. Add a grid of desks, or import a list.'}
      </AppText>
      <PanelHeading>Add one</PanelHeading>
      <Row wrap gap={6}>
        {Object.entries(SPACE_TYPE).map(([type, { label }]) => (
          <OptionChip
            key={type}
            label={label}
            aria-label={`New ${label.toLowerCase()}`}
            icon="add"
            onPress={() => selection.startDraft({ ...NEW_SPACE, type })}
          />
        ))}
      </Row>
      {zones.length > 0 && (
        <>
          <PanelHeading>Select a zone</PanelHeading>
          <Row wrap gap={6}>
            {zones.map((zone) => (
              <OptionChip
                key={zone}
                label={zone}
                onPress={() => selection.choose(spaces.filter((space) => space.zone === zone))}
              />
            ))}
          </Row>
        </>
      )}
      <PanelHeading>On the map</PanelHeading>
      <Columns least={120} gap={8}>
        {Object.entries(DOT_KINDS).map(([kind, { label }]) => (
          <Row key={kind} gap={8}>
            <Stack align="center" style={{ width: KEY_DOT }}>
              <SpaceDot kind={kind} room={KEY_DOT} />
            </Stack>
            <AppText color="textSoft">{label}</AppText>
          </Row>
        ))}
      </Columns>
      <Hint>
        Click a space to edit it. Drag it, or use the arrow keys, to move it. Hold Shift and click,
        or draw a box, to edit many at once. By keyboard, Enter edits and Space selects.
      </Hint>
    </>
  );
}

function Contents(props) {
  const { draft, spaces } = props.selection;
  if (draft) return <NewSpace {...props} draft={draft} />;
  if (spaces.length > 1) return <ManySpaces {...props} spaces={spaces} />;
  return spaces[0] ? <OneSpace {...props} space={spaces[0]} /> : <NothingChosen {...props} />;
}

export function SpacePanel(props) {
  return (
    <Card>
      <Contents key={props.selection.version} {...props} />
    </Card>
  );
}
