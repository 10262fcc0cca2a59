import { Linking } from 'react-native';
import { Card } from '../../component/common/Card';
import { InfoRow } from '../../component/common/InfoRow';
import { apiUrl } from './devApi';

const TITLE = 'Open the console';
const address = process.env.EXPO_PUBLIC_CONSOLE_URL ?? `${apiUrl}/admin`;

export const ConsoleLink = () => (
  <Card label={TITLE} onPress={() => Linking.openURL(address)}>
    <InfoRow icon="open-outline" title={TITLE} caption="Its sign-in code shows here too" chevron />
  </Card>
);
