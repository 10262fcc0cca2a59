import { Button } from '../../../component/common/Button';
import { useExport } from '../../hooks/useFiles';

export function ExportButton({ kind, params }) {
  const download = useExport(kind, params);
  return (
    <Button
      label="Export"
      icon="download-outline"
      kind="soft"
      compact
      busy={download.isPending}
      onPress={download.mutate}
    />
  );
}
