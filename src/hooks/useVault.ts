import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {vaultOf, type Vault} from '../services/sealing/vault';

/** The vault of the account that this screen was opened for. */
export function useVault(): Vault {
  const services = useServices();
  return useState(() => vaultOf(services))[0];
}
