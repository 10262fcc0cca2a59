import { timeIn } from '@hereabouts/domain/time';
import { dotted, fullDate } from '@hereabouts/domain/wording';
import { memo, useEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Button } from '../../../component/common/Button';
import { useWholeRoll } from '../../hooks/useGate';
import { PrintSheet } from '../common/PrintSheet';
import { arrivalOf, expectedHours, howKnown } from './arrivalWords';

const WIDTHS = { Name: '28%', Team: '19%', Expected: '15%', Arrival: '11%', 'How we know': '27%' };
const TABLE = {
  width: '100%',
  tableLayout: 'fixed',
  borderCollapse: 'collapse',
  overflowWrap: 'anywhere',
};
const CELL = { padding: '3pt 6pt 3pt 0', borderBottom: '0.5pt solid', textAlign: 'left' };

// A real table, so that the browser repeats its head on each page.
function Group({ title, entries, timezone }) {
  return (
    <>
      <h2>{`${title}: ${entries.length}`}</h2>
      <table hidden={entries.length === 0} style={TABLE}>
        <thead>
          <tr>
            {Object.entries(WIDTHS).map(([heading, width]) => (
              <th key={heading} style={{ ...CELL, width }}>
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {entries.map((entry) => (
            <tr key={entry.id} style={{ breakInside: 'avoid' }}>
              <td style={CELL}>{entry.name}</td>
              <td style={CELL}>{entry.team}</td>
              <td style={CELL}>{expectedHours(entry)}</td>
              <td style={CELL}>{arrivalOf(entry, timezone).label}</td>
              <td style={CELL}>{howKnown(entry)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}

// It can hold thousands of rows, and the page around it is drawn again on every scan.
const RollSheet = memo(function RollSheet({ site: { name, timezone }, roll }) {
  const { colors, type } = useUnistyles().theme;
  const { date, asOf, items } = roll;
  useEffect(() => void window.print(), [roll]);
  return (
    <PrintSheet>
      <div style={{ color: colors.ink, font: `9.5pt ${type.body.fontFamily}` }}>
        <h1>{name}</h1>
        <p>{dotted(fullDate(date), `as of ${timeIn(asOf, timezone)}`)}</p>
        <Group
          title="Arrived"
          entries={items.filter(({ arrivedAt }) => arrivedAt)}
          timezone={timezone}
        />
        <Group
          title="Not yet in"
          entries={items.filter(({ arrivedAt }) => !arrivedAt)}
          timezone={timezone}
        />
      </div>
    </PrintSheet>
  );
});

export function PrintRoll({ site }) {
  const roll = useWholeRoll();
  return (
    <>
      <Button
        label="Print list"
        icon="print-outline"
        kind="soft"
        compact
        busy={roll.isPending}
        onPress={() => roll.mutate(site.id)}
      />
      {roll.data && <RollSheet site={site} roll={roll.data} />}
    </>
  );
}
