import { dotted } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { focusByArrows } from '../../utils/arrowKeys';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { PickedValue } from './InputFrame';
import { Row, Stack } from './Layout';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

/** Each of `options` is `{ value, label, tag? }`, where `tag` holds the props of a Tag. */
export function Select({ label, options, value, onChange, invalid, onPage }) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value) ?? { label: 'Choose' };

  function choose(option) {
    setOpen(false);
    if (option !== current) onChange(option.value);
  }

  return (
    <>
      <Touchable
        label={`${label}: ${dotted(current.label, current.tag?.label)}`}
        onPress={() => setOpen(true)}
      >
        <PickedValue
          label={label}
          text={current.label}
          trailing={current.tag && <Tag {...current.tag} />}
          icon="chevron-down"
          invalid={invalid}
          onPage={onPage}
        />
      </Touchable>
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          {/* Choosing closes the list, so arrows only move through it. */}
          <Stack gap={0} role="radiogroup" aria-label={label} onKeyDown={focusByArrows}>
            {options.map((option) => (
              <Touchable
                key={String(option.value)}
                role="radio"
                label={dotted(option.label, option.tag?.label)}
                aria-checked={option === current}
                onPress={() => choose(option)}
                style={styles.option}
              >
                <Icon
                  name={option === current ? 'radio-button-on' : 'radio-button-off'}
                  color="action"
                />
                <Row fill wrap gap={6} justify="space-between">
                  <AppText variant="control">{option.label}</AppText>
                  {option.tag && <Tag {...option.tag} />}
                </Row>
              </Touchable>
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingVertical: 8,
  },
});
