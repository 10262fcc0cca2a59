import { counted } from '@hereabouts/domain/wording';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Dialog } from '../../../component/common/Dialog';
import { Row } from '../../../component/common/Layout';
import { useImport, useTemplate } from '../../hooks/useFiles';
import { ActionCard } from '../common/ActionCard';
import { ColumnGuide } from './ColumnGuide';
import { BadRows, ImportPreview } from './ImportPreview';
import { Progress } from './Progress';

/**
 * Imports a CSV file through /admin/imports/<kind>, after a preview. `kind` is also the plural of
 * `noun`, `guide` is for its ColumnGuide, and `stale` lists the query roots that the import changes.
 */
export function ImportDialog({ kind, noun, guide, params, stale, onClose }) {
  const template = useTemplate(kind, params);
  const { choose, preview, commit, sent } = useImport(kind, { params, stale });
  const title = `Import ${kind}`;

  if (commit.data) {
    const { created, updated, unchanged } = commit.data;
    return (
      <Dialog title={title} onClose={onClose}>
        <Callout
          tone="success"
          message={`Imported: ${created} new, ${updated} changed, ${unchanged} unchanged.`}
        />
        <Button label="Done" onPress={onClose} />
      </Dialog>
    );
  }

  const file = preview.variables;
  const error = commit.error ?? preview.error;
  const report = preview.data?.report;
  const affected = report ? report.created + report.updated : 0;
  const working = commit.isPending
    ? `Saving ${counted(affected, noun, kind)}`
    : 'Checking every row';

  const footer = (
    <Row wrap gap={8} justify="space-between">
      <Button
        label="Download a template"
        kind="link"
        icon="download-outline"
        compact
        busy={template.isPending}
        onPress={template.mutate}
      />
      <Row gap={8}>
        <Button label="Cancel" kind="quiet" compact disabled={commit.isPending} onPress={onClose} />
        {affected > 0 && (
          <Button
            label={`Import ${counted(affected, noun, kind)}`}
            compact
            busy={commit.isPending}
            onPress={commit.mutate}
          />
        )}
      </Row>
    </Row>
  );

  return (
    <Dialog title={title} width={760} footer={footer} onClose={() => commit.isPending || onClose()}>
      {!file && <ColumnGuide {...guide} />}
      <ActionCard
        icon="document-text-outline"
        title={file?.name ?? 'A CSV file from any spreadsheet'}
        caption="Nothing changes until you have seen the preview and agreed."
        action={{
          label: file ? 'Choose another file' : 'Choose a file',
          kind: file ? 'soft' : 'primary',
          disabled: commit.isPending,
          onPress: choose,
        }}
      />
      {(preview.isPending || commit.isPending) && <Progress sent={sent} working={working} />}
      <Callout message={error?.message} />
      {error?.rows && error.code !== 'bad_file' && <BadRows rows={error.rows} />}
      {report && !error?.rows && !commit.isPending && <ImportPreview report={report} />}
    </Dialog>
  );
}
