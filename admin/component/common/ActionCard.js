import { Button } from '../../../component/common/Button';
import { Card } from '../../../component/common/Card';
import { SettingRow } from './SettingRow';

/** Explains one thing that an admin can do. `action` holds its button's props. */
export function ActionCard({ action, ...words }) {
  return (
    <Card>
      <SettingRow {...words}>
        <Button kind="soft" compact {...action} />
      </SettingRow>
    </Card>
  );
}
