import { TIME_OFF_STATE } from '../../constants/timeOff';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

export function RequestStanding({ request, detail }) {
  return (
    <>
      <Row wrap gap={8}>
        <Tag {...TIME_OFF_STATE[request.state]} />
        <AppText variant="caption" color="textSoft">
          {detail}
        </AppText>
      </Row>
      {Boolean(request.rejectionReason) && (
        <AppText color="textSoft">“{request.rejectionReason}”</AppText>
      )}
    </>
  );
}
