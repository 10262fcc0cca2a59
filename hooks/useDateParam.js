import { useState } from 'react';
import { afterTap } from '../utils/afterTap';
import { linkedDate } from '../utils/linkedDate';

/** A screen's `date` parameter as state. A new one shows before the navigator hears of it. */
export function useDateParam({ navigation, route }) {
  const [tapped, setTapped] = useState();
  function show(date) {
    setTapped(date);
    afterTap(() => navigation.setParams({ date })).then(() => setTapped(undefined));
  }
  return [tapped ?? linkedDate(route), show];
}
