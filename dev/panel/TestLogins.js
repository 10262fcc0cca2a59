import { AppText } from '../../component/common/AppText';
import { IconButton } from '../../component/common/Button';
import { Card } from '../../component/common/Card';
import { Row, Stack } from '../../component/common/Layout';
import { TitledSection } from '../../component/common/TitledSection';
import { showDone, showFailure } from '../../utils/toast';
import { TEST_LOGINS } from '../sample/logins';

const copy = (email) =>
  navigator.clipboard.writeText(email).then(() => showDone('Address copied'), showFailure);

export function TestLogins() {
  return (
    <TitledSection title="Test logins">
      <Card gap={2}>
        {TEST_LOGINS.map(({ email, about }) => (
          <Row key={email}>
            <Stack fill gap={0}>
              <AppText variant="label">{email}</AppText>
              <AppText variant="caption" color="textMuted">
                {about}
              </AppText>
            </Stack>
            <IconButton
              label={`Copy ${email}`}
              icon="copy-outline"
              kind="link"
              onPress={() => copy(email)}
            />
          </Row>
        ))}
      </Card>
    </TitledSection>
  );
}
