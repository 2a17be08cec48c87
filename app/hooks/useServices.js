import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/**
 * @returns {ReturnType<typeof import('../services/deviceServices').createDeviceServices> &
 *   {api: ReturnType<typeof import('../services/ApiService').createApiService>}}
 */
export function useServices() {
  return useContext(ServicesContext);
}
