import { usePreventRemoveContext } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';

/**
 * The stack's top route. Opening a page unmounts the one before, so one with unsaved changes stays
 * in view until the admin has agreed to drop them.
 */
export function useShownRoute({ routes, index }, goBack) {
  const confirm = useConfirm();
  const { preventedRoutes } = usePreventRemoveContext();
  const [agreed, setAgreed] = useState(false);
  const unsaved = routes.slice(0, index).find(({ key }) => preventedRoutes[key]?.preventRemove);
  const mustAsk = Boolean(unsaved);

  useEffect(() => {
    if (!mustAsk) return undefined;
    confirm(DISCARD_QUESTION).then((discard) => (discard ? setAgreed(true) : goBack()));
    return () => setAgreed(false);
  }, [mustAsk, confirm, goBack]);

  return mustAsk && !agreed ? unsaved : routes[index];
}
