import { Linking } from 'react-native';
import { Card } from '../../component/common/Card';
import { InfoRow } from '../../component/common/InfoRow';
import { apiUrl } from './devApi';

const address = process.env.EXPO_PUBLIC_CONSOLE_URL ?? `${apiUrl}/admin`;

export const ConsoleLink = () => (
  <Card onPress={() => Linking.openURL(address)}>
    <InfoRow
      icon="open-outline"
      title="Open the console"
      caption="Its sign-in code shows here too"
      chevron
    />
  </Card>
);
