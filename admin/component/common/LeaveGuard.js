import { useEffect } from 'react';
import { UnsavedGuard } from '../../../component/common/UnsavedGuard';

/** While `unsaved`, leaving the page asks first, and so does reloading or closing it. */
export function LeaveGuard({ unsaved }) {
  useEffect(() => {
    if (!unsaved) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
  return <UnsavedGuard unsaved={unsaved} />;
}
