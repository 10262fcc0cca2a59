import { createContext, useContext } from 'react';

/**
 * What an entry point hands to the app. docs/architecture.md describes each service.
 * The phone's are in services/device, and the browser's in services/browser.
 */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
