import { exportWithExpo } from '../../../dev/expo.js';

export default async function exportApps() {
  // For rerunning tests while no app code has changed.
  if (process.env.REUSE_EXPORT) return;
  // ONLY_EXPORT=dev or admin spares the other when a run opens just the app or just the console.
  const roots = process.env.ONLY_EXPORT ? [process.env.ONLY_EXPORT] : ['dev', 'admin'];
  for (const root of roots) await exportWithExpo(root, ['--platform', 'web']);
}
