import { figure } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../component/common/Button';
import { Dialog } from '../../../component/common/Dialog';
import { InfoRow } from '../../../component/common/InfoRow';
import { PickedValue } from '../../../component/common/InputFrame';
import { Row, Stack } from '../../../component/common/Layout';
import { Loaded } from '../../../component/common/Placeholder';
import { SearchBox } from '../../../component/common/SearchBox';
import { Touchable } from '../../../component/common/Touchable';
import { Hint } from './Hint';

function Matches({ useMatches, describe, onChoose }) {
  const [q, setQ] = useState('');
  const query = useMatches(q);
  return (
    <>
      <SearchBox label="Search" autoFocus onSearch={setQ} />
      <Stack gap={0} style={styles.matches}>
        <Loaded query={query}>
          {({ items, total }) => (
            <>
              {items.map((item) => (
                <Touchable key={item.id} onPress={() => onChoose(item)} style={styles.match}>
                  <InfoRow title={item.name} {...describe(item)} />
                </Touchable>
              ))}
              <Hint centred aria-live="polite">
                {total === 0 && 'Nothing found.'}
                {total > items.length && `Type to search ${figure(total - items.length)} more.`}
              </Hint>
            </>
          )}
        </Loaded>
      </Stack>
    </>
  );
}

/**
 * Picks the id of one row from more than a list can show. `firstName` names the first `value`,
 * `none` stands for null if that may be chosen, and `describe(row)` gives the props of its InfoRow.
 */
export function Lookup({ label, value, firstName, none, invalid, onChange, ...matches }) {
  const [open, setOpen] = useState(false);
  const [name, setName] = useState(firstName);
  const text = value ? name : none;

  function choose(item) {
    setOpen(false);
    setName(item?.name);
    onChange(item?.id ?? null);
  }

  return (
    <>
      <Touchable label={`${label}: ${text}`} onPress={() => setOpen(true)}>
        <PickedValue label={label} text={text} icon="chevron-down" invalid={invalid} />
      </Touchable>
      {open && (
        <Dialog title={label} width={440} onClose={() => setOpen(false)}>
          <Matches {...matches} onChoose={choose} />
          <Row gap={8} justify="flex-end">
            {Boolean(value && none) && <Button label={none} kind="soft" compact onPress={choose} />}
            <Button label="Close" kind="quiet" compact onPress={() => setOpen(false)} />
          </Row>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The dialog keeps its size, so that the search box stays put while the list narrows.
  matches: { minHeight: 356 },
  match: { paddingVertical: 6 },
});
