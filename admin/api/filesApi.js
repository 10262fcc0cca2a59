import { AS_UPLOAD, http } from '../../api/http';

// A file's bytes must arrive untouched, but a refusal still has to be read.
const bytesOrRefusal = (bytes, headers, status) =>
  status >= 400 && headers['content-type']?.includes('json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;

export const fetchFile = (path, params) =>
  http.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: bytesOrRefusal,
    timeout: 120_000,
  });

export const fetchExport = (kind, params) => fetchFile(`/admin/exports/${kind}`, params);
export const fetchTemplate = (kind, params) => fetchFile(`/admin/templates/${kind}`, params);
export const postImport = (kind, bytes, options) =>
  http.post(`/admin/imports/${kind}`, bytes, { ...AS_UPLOAD, ...options });
