import { AxiosError, getAdapter } from 'axios';
import { network } from '../../services/network';
import { onPhoneChange, phoneState } from './phoneState';

/** The browser's network with a switch in it. While that is off, every call of `client` fails. */
export function switchableNetwork(client) {
  // Unlike XMLHttpRequest, this times out by the page's clock, which a test can move.
  const send = getAdapter('fetch');
  client.defaults.adapter = async (config) => {
    const reply = !phoneState().offline && (await send(config));
    if (phoneState().offline) throw new AxiosError('Offline', AxiosError.ERR_NETWORK, config);
    return reply;
  };

  return {
    watch(onChange) {
      const stops = [
        network.watch(onChange),
        onPhoneChange(({ offline }, before) => offline !== before.offline && onChange(!offline)),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
