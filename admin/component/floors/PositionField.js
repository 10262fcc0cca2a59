import { AppText } from '../../../component/common/AppText';
import { TextBox } from '../../../component/common/TextBox';
import { TextField } from '../common/Field';

// The form holds a fraction until something is typed, and then the text with its sign.
const digitsOf = (value) =>
  typeof value === 'number' ? String(Number((value * 100).toFixed(1))) : value.slice(0, -1);

const PercentBox = ({ value, onChange, ...input }) => (
  <TextBox
    {...input}
    value={digitsOf(value)}
    onChange={(typed) => onChange(`${typed.replace('%', '')}%`)}
    trailing={<AppText color="textMuted">%</AppText>}
  />
);

/** How far across or down the plan something stands. */
export const PositionField = (props) => (
  <TextField as={PercentBox} inputMode="decimal" {...props} />
);
