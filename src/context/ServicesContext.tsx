import {createContext, useContext} from 'react';
import type {Services} from '../services/core/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('The entry point must hand App its services');
  }
  return services;
}
