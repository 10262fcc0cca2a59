import { AppText } from '../../../component/common/AppText';

export const Hint = (props) => <AppText variant="caption" color="textMuted" {...props} />;
