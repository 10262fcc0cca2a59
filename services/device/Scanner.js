import * as Linking from 'expo-linking';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { CodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { Viewfinder } from '../../component/entry/Viewfinder';
import { COVER } from '../../styles/cover';

// A new array on each render would rebuild the camera's session.
const FORMATS = ['qr-code'];

function watchAppState(onChange) {
  const watch = AppState.addEventListener('change', onChange);
  return () => watch.remove();
}

/** Asks once for each visit. Android would allow a second prompt straight after a "no". */
function useCameraAccess() {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [asking, setAsking] = useState(canRequestPermission);
  useEffect(() => {
    const done = () => setAsking(false);
    if (asking) requestPermission().then(done, done);
  }, [asking, requestPermission]);
  const remedy = canRequestPermission
    ? { label: 'Allow the camera', onPress: () => setAsking(true) }
    : { label: 'Open Settings', onPress: Linking.openSettings };
  return { hasPermission, denial: !hasPermission && !asking && { cause: 'denied', remedy } };
}

export function Scanner({ active, onCode, renderBlocked, children }) {
  const { hasPermission, denial } = useCameraAccess();
  const camera = useCameraDevice('back');
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [failed, setFailed] = useState(false);

  if (denial) return renderBlocked(denial);
  if (failed) {
    return renderBlocked({
      cause: 'unavailable',
      remedy: { label: 'Try the camera again', onPress: () => setFailed(false) },
    });
  }
  if (hasPermission && !camera) return renderBlocked({ cause: 'unavailable' });
  return (
    <>
      <Viewfinder>
        {hasPermission && (
          <CodeScanner
            style={COVER}
            isActive={active && inFront}
            barcodeFormats={FORMATS}
            onBarcodeScanned={(codes) =>
              codes.forEach(({ rawValue }) => rawValue && onCode(rawValue))
            }
            onError={() => setFailed(true)}
          />
        )}
      </Viewfinder>
      {children}
    </>
  );
}
