import { createContext, useContext } from 'react';

import type { DeviceServices } from '../services/types';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires an AppProviders ancestor.');
  }
  return services;
}
