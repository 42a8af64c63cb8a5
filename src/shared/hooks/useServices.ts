import { createContext } from 'react';
import type { Repository } from '../../data/repository';
import type { PlatformServices } from '../../platform/services';
import { useRequiredContext } from './useRequiredContext';

export interface Services extends Omit<PlatformServices, 'openDatabase'> {
  repository: Repository;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
