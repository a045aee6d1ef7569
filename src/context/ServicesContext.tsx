import { createContext, useContext, type ReactNode } from 'react';

import type { DeviceServices } from '../services/types';

const ServicesContext = createContext<DeviceServices | null>(null);

interface ServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor.');
  }
  return services;
}
