import { figure } from '@hereabouts/domain/wording';
import { useRef, useState } from 'react';
import { Stack } from '../../../component/common/Layout';
import { Loaded } from '../../../component/common/Placeholder';
import { SearchBox } from '../../../component/common/SearchBox';
import { rem } from '../../styles/textSize';
import { DropDown, Option } from './DropDown';
import { Hint } from './Hint';

const MATCHES_SHOWN = 20;

function Matches({ label, value, none, useMatches, describe, onChoose }) {
  const list = useRef(null);
  const [q, setQ] = useState('');
  const query = useMatches({ q, limit: MATCHES_SHOWN });
  const option = (item, words) => (
    <Option
      key={item.id}
      title={item.name}
      selected={item.id === value}
      onChoose={() => onChoose(item)}
      {...words}
    />
  );
  // Enter takes the first match, unless the list is still that of an earlier search.
  function takeFirst({ nativeEvent: { text } }) {
    if (q && q === text.trim() && !query.isPlaceholderData) list.current?.firstChild?.click();
  }
  return (
    <Stack gap={6}>
      <SearchBox label="Search" blurOnSubmit={false} onSearch={setQ} onSubmitEditing={takeFirst} />
      <Loaded query={query}>
        {({ items, total }) => (
          <>
            <div ref={list} role="listbox" aria-label={label}>
              {Boolean(value && none && !q) && option({ id: null, name: none })}
              {items.map((item) => option(item, describe(item)))}
            </div>
            <Hint centred aria-live="polite">
              {total === 0 && 'Nothing found.'}
              {total > items.length && `Type to search ${figure(total - items.length)} more.`}
            </Hint>
          </>
        )}
      </Loaded>
    </Stack>
  );
}

/**
 * Picks the id of one row from more than a list can show. `firstName` names the first `value`,
 * `none` stands for null if that may be chosen, and `describe(row)` gives `{ leading, caption }`.
 */
export function Lookup({ firstName, invalid, onChange, ...matches }) {
  const { label, value, none } = matches;
  const [chosen, setChosen] = useState(null);
  const name = chosen && chosen.id === value ? chosen.name : firstName;

  function choose(item) {
    setChosen(item);
    onChange(item.id);
  }

  return (
    <DropDown label={label} text={value ? name : none} invalid={invalid} height={rem(380)}>
      <Matches {...matches} onChoose={choose} />
    </DropDown>
  );
}
