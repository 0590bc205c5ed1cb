import {createContext, useContext} from 'react';
import type {ServiceContext} from '../services/context';

export const AccountContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(AccountContext);
  if (!context) {
    throw new Error('useServiceContext must be called inside AccountContext');
  }
  return context;
}
