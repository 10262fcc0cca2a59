import { isBlock } from '@hereabouts/domain/bookingRules';
import { counted, dotted, spaceTitle } from '@hereabouts/domain/wording';
import { memo, useState } from 'react';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { Dialog } from '../../../component/common/Dialog';
import { Row, Stack } from '../../../component/common/Layout';
import { ChipGroup } from '../../../component/common/OptionChip';
import { QrCode } from '../../../component/common/QrCode';
import { PrintSheet } from '../common/PrintSheet';

// The common A4 sheet of 21 address labels.
const PAGE = 'size: A4; margin: 15.1mm 7mm 10mm 7.2mm';
const SHEET = { display: 'grid', gridTemplateColumns: 'repeat(3, 63.5mm)', columnGap: '2.5mm' };
const LABELS_PER_SHEET = 21;
const LABEL = {
  display: 'flex',
  alignItems: 'center',
  gap: '3.5mm',
  boxSizing: 'border-box',
  width: '63.5mm',
  height: '38.1mm',
  padding: '3mm 2mm 3mm 4mm',
  overflow: 'hidden',
  borderRadius: '2mm',
  breakInside: 'avoid',
};
const SHORT_NAME = 12;
const PREVIEWED = 6;

const QrLabel = memo(function QrLabel({ floor, space }) {
  const { ink, paper } = useUnistyles().theme.colors;
  return (
    <div
      role="img"
      aria-label={`Label for ${spaceTitle(space)}`}
      style={{ ...LABEL, background: paper, border: `1px dashed ${ink}33` }}
    >
      <QrCode value={space.qrCode} size={92} />
      <Stack fill gap={4}>
        <AppText
          variant="strong"
          color="ink"
          style={styles.print(space.name.length > SHORT_NAME ? 12 : 15)}
          numberOfLines={4}
        >
          {spaceTitle(space)}
        </AppText>
        <AppText variant="caption" color="ink" style={styles.print(12)} numberOfLines={2}>
          {dotted(floor.name, space.zone)}
        </AppText>
        <AppText variant="tag" color="fill" style={styles.print(12)}>
          Scan to check in
        </AppText>
      </Stack>
    </div>
  );
});

/** Nobody checks in to a team block itself, so it has no label. */
export const withLabels = (spaces) => spaces.filter((space) => !isBlock(space));

export function LabelsDialog({ floor, chosen, onClose }) {
  const groups = { all: withLabels(floor.spaces), chosen: withLabels(chosen) };
  const hasChoice = groups.chosen.length > 0 && groups.chosen.length < groups.all.length;
  const [group, setGroup] = useState(hasChoice ? 'chosen' : 'all');
  const labels = groups[group].map((space) => (
    <QrLabel key={space.id} floor={floor} space={space} />
  ));
  const sheets = counted(Math.ceil(labels.length / LABELS_PER_SHEET), 'sheet');
  const options = [
    { value: 'chosen', label: `The ${groups.chosen.length} selected` },
    { value: 'all', label: `All ${groups.all.length}` },
  ];
  const footer = (
    <Row gap={8} justify="flex-end">
      <Button label="Close" kind="quiet" compact onPress={onClose} />
      <Button
        label={`Print ${counted(labels.length, 'label')}`}
        icon="print-outline"
        compact
        onPress={() => window.print()}
      />
    </Row>
  );
  return (
    <Dialog title="Print QR labels" width={780} footer={footer} onClose={onClose}>
      {hasChoice && (
        <ChipGroup label="Labels to print" options={options} value={group} onChange={setGroup} />
      )}
      <AppText color="textSoft">
        {`${sheets} of A4: plain paper, or ${LABELS_PER_SHEET} labels of 63.5 × 38.1 mm. Print at full size. A code proves that someone is at the space, so don't share the sheet.`}
      </AppText>
      <Row wrap gap={8} aria-hidden>
        {labels.slice(0, PREVIEWED)}
      </Row>
      <PrintSheet page={PAGE}>
        <div style={SHEET}>{labels}</div>
      </PrintSheet>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // A label's size is fixed, whatever the browser's font size.
  print: (fontSize) => ({ fontSize, lineHeight: fontSize * 1.25 }),
});
