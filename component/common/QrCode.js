import QRCode from 'react-native-qrcode-svg';
import { useUnistyles } from 'react-native-unistyles';

/** Dark on white in either theme, as a reader needs. Leave a margin of `paper` around it. */
export function QrCode({ value, size }) {
  const { ink, paper } = useUnistyles().theme.colors;
  return <QRCode value={value} size={size} color={ink} backgroundColor={paper} />;
}
