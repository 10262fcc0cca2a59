import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Viewfinder } from '../../component/entry/Viewfinder';

const BETWEEN_FRAMES_MS = 150;
const CAMERA = { video: { width: { ideal: 960 } } };
// A webcam faces the person, who expects a mirror.
const MIRROR = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

function readFrame(video, canvas) {
  if (video.readyState < video.HAVE_CURRENT_DATA) return undefined;
  const { videoWidth: width, videoHeight: height } = video;
  const drawing = Object.assign(canvas, { width, height }).getContext('2d', {
    willReadFrequently: true,
  });
  drawing.drawImage(video, 0, 0);
  const { data } = drawing.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

async function openCamera(onEnded) {
  const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
  stream.getVideoTracks()[0].addEventListener('ended', onEnded);
  return stream;
}

function Picture({ onCode, onFailure }) {
  const video = useRef(null);
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    const [shown, canvas] = [video.current, document.createElement('canvas')];
    const opened = openCamera((event) => fail(event)).then(
      (stream) => (shown.srcObject = stream),
      (error) => fail(error),
    );
    const timer = setInterval(() => {
      const code = readFrame(shown, canvas);
      if (code) report(code);
    }, BETWEEN_FRAMES_MS);
    return () => {
      clearInterval(timer);
      // Permission may be given only after this has left the page.
      opened.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);
  return (
    <video ref={video} aria-label="Webcam picture" style={MIRROR} autoPlay muted playsInline />
  );
}

/** A webcam, with the same interface as the phone's camera. */
export function Scanner({ active, onCode, renderBlocked, children }) {
  const [failure, setFailure] = useState(null);
  if (failure) {
    return renderBlocked({
      cause: failure.name === 'NotAllowedError' ? 'denied' : 'unavailable',
      remedy: { label: 'Try the webcam again', onPress: () => setFailure(null) },
    });
  }
  return (
    <>
      <Viewfinder>{active && <Picture onCode={onCode} onFailure={setFailure} />}</Viewfinder>
      {children}
    </>
  );
}
