import { blockRoleRefusal } from '@hereabouts/domain/teamBlocks';
import { SPACE_TYPE } from '../../constants/booking';
import { useAccount } from '../../hooks/useAccount';
import { ListSwitch } from '../common/ListSwitch';

export function TypeChoice({ value, onChange }) {
  const locked = blockRoleRefusal(useAccount().user);
  const options = Object.entries(SPACE_TYPE).map(([type, { label }]) => ({
    value: type,
    label,
    ...(type === 'team_block' &&
      locked && { icon: 'lock-closed', 'aria-label': `${label}, locked` }),
  }));
  return <ListSwitch label="Kind of space" options={options} value={value} onChange={onChange} />;
}
