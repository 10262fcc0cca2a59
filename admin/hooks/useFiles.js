import { MAX_IMPORT_MB } from '@hereabouts/domain/schemas/imports';
import { useState } from 'react';
import { useChange } from '../../hooks/useChange';
import { fetchExport, fetchTemplate, postImport } from '../api/filesApi';
import { pickFile, readFile, saveFile } from '../utils/files';
import { useAffectedConsent } from './useAffectedConsent';

export const useDownload = (name, fetchBytes) =>
  useChange(async () => saveFile(name, await fetchBytes()), { stale: [] });

export const useExport = (kind, params) =>
  useDownload(`${kind}.csv`, () => fetchExport(kind, params));

export const useTemplate = (kind, params) =>
  useDownload(`${kind}-template.csv`, () => fetchTemplate(kind, params));

/** `choose` picks a file and previews it, and `commit` imports it. `sent` runs from 0 to 1. */
export function useImport(kind, { params, stale }) {
  const [sent, setSent] = useState(0);
  function send({ bytes, ...options }) {
    setSent(0);
    return postImport(kind, bytes, {
      params: { ...params, ...options },
      onUploadProgress: ({ progress }) => setSent(progress),
    });
  }

  async function tryOut(file) {
    // Read once, so that what is imported is what was previewed, even if the file is saved again.
    const bytes = await readFile(file, MAX_IMPORT_MB);
    return { bytes, report: await send({ bytes, dryRun: true }) };
  }

  const preview = useChange(tryOut, { stale: [], inline: true });
  const sendAgreed = useAffectedConsent(send);
  const commit = useChange(() => sendAgreed({ bytes: preview.data.bytes }), {
    stale,
    inline: true,
  });

  async function choose() {
    const file = await pickFile('.csv,.tsv,.txt');
    if (!file) return;
    commit.reset();
    preview.mutate(file);
  }
  return { choose, preview, commit, sent };
}
