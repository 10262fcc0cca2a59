import { exportWithExpo } from '../../../dev/expo.js';

export default async function exportApps() {
  // For rerunning tests while no app code has changed.
  if (process.env.REUSE_EXPORT) return;
  await exportWithExpo('dev', ['--platform', 'web']);
}
