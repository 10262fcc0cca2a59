import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '../../../component/common/AppText';
import { Card } from '../../../component/common/Card';
import { InfoRow } from '../../../component/common/InfoRow';
import { Stack } from '../../../component/common/Layout';
import { AnswerField } from '../../../component/workplace/AnswerField';
import { SERVICE_TOPIC } from '../../../constants/workplace';
import { share } from '../../styles/textSize';

const asDrafted = (field) => ({
  ...field,
  label: field.label || 'Your question',
  options: [...new Set(field.options)].filter(Boolean),
});

/** The service being edited, drawn by the app's own components. */
export function ServicePreview({ control }) {
  const { name, description, topic, kind, fields } = useWatch({ control });
  const { icon, tone } = SERVICE_TOPIC[topic];
  const trial = useForm();
  return (
    <Stack role="region" aria-label="Preview" style={styles.preview}>
      <AppText variant="eyebrow" color="textMuted">
        As it looks in the app
      </AppText>
      <Card>
        <InfoRow
          chevron
          icon={icon}
          tone={tone}
          title={name || 'Your service'}
          caption={description}
        />
      </Card>
      {kind === 'form' && fields.length > 0 && (
        <Card gap={18}>
          {fields.map((field) => {
            // A trial answer is dropped when its question changes kind.
            const key = `${field.key}_${field.type}`;
            return (
              <AnswerField key={key} control={trial.control} field={{ ...asDrafted(field), key }} />
            );
          })}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    ...share(320),
    padding: theme.gutter,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.background,
    _web: { position: 'sticky', top: 20 },
  },
}));
