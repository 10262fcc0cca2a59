import { spaceTitle } from '@hereabouts/domain/wording';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../component/common/AppText';
import { Button } from '../../component/common/Button';
import { Row, Stack } from '../../component/common/Layout';
import { TextBox } from '../../component/common/TextBox';
import { Viewfinder } from '../../component/entry/Viewfinder';
import { useSignIn } from '../../context/SignInContext';
import { devApi } from '../panel/devApi';

const FRAMES = 10;
const FRAME_MS = 100;
const FOREIGN_CODE = 'https://menu.example/lunch';

/** Holds a code in view for a second, reporting it in every frame as a camera does. */
function useHoldInView(onCode) {
  const [inView, setInView] = useState(null);
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const frames = Array.from({ length: inView ? FRAMES : 0 }, (_, frame) =>
      setTimeout(() => report(inView.code), frame * FRAME_MS),
    );
    return () => frames.forEach(clearTimeout);
  }, [inView]);
  return (code) => setInView({ code });
}

/** Stands in for the camera: pick a label to scan, type a code, or deny access. */
export function Scanner({ onCode, renderBlocked, children }) {
  const { userId } = useSignIn();
  const [denied, setDenied] = useState(false);
  const [q, setQ] = useState('');
  const show = useHoldInView(onCode);
  const labels = useQuery({
    queryKey: ['devLabels', q],
    queryFn: async () => (await devApi.get('/labels', { params: { userId, q } })).data.items,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  if (denied) {
    return renderBlocked({
      cause: 'denied',
      remedy: { label: 'Allow the camera', onPress: () => setDenied(false) },
    });
  }
  return (
    <>
      <Viewfinder />
      <ScrollView style={{ flexGrow: 0 }}>
        <Stack gap={8}>
          <AppText variant="eyebrow" color="textMuted">
            Stand-in camera
          </AppText>
          <Row wrap gap={6}>
            {labels.data?.map((label) => (
              <Button
                key={label.qrCode}
                label={label.name}
                spoken={`Scan ${spaceTitle(label)}`}
                kind={label.booked ? 'soft' : 'quiet'}
                compact
                fill
                onPress={() => show(label.qrCode)}
              />
            ))}
            <Button
              label="Foreign code"
              kind="quiet"
              compact
              fill
              onPress={() => show(FOREIGN_CODE)}
            />
            <Button
              label="Deny the camera"
              kind="danger"
              compact
              fill
              onPress={() => setDenied(true)}
            />
          </Row>
          <TextBox
            label="Label or code"
            placeholder="Find a label, or enter a code"
            icon="search"
            value={q}
            onChange={setQ}
            onSubmitEditing={() => show(q)}
          />
        </Stack>
      </ScrollView>
      {children}
    </>
  );
}
