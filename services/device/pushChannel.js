import { askLive, onLive } from '../../api/liveSocket';

/** A PushChannel with no vendor: it rides on the live-updates socket, so it cannot wake a closed app. */
export const pushChannel = {
  register: () => askLive('register'),
  onMessage: (handler) => onLive('notice', handler),
};
