import type {User} from '@pitchfolio/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {getUser} from '../database/repositories/users';
import {selectRegionCode} from '../services/getRegionCode';
import {useDatabaseQuery} from './useDatabaseQuery';
import {useServiceContext} from './useServiceContext';

export const ProfileContext = createContext<User | null>(null);

/** Loads the value of ProfileContext. */
export function useProfileQuery(): UseQueryResult<User> {
  return useDatabaseQuery({
    key: ['profile'],
    tables: ['users'],
    read: context => getUser(context.database, context.userId),
  });
}

/** The signed-in user's live document. It is loaded before any account screen renders. */
export function useProfile(): User {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile must be called inside ProfileContext');
  }
  return profile;
}

export function useRegionCode(): string {
  return selectRegionCode(useServiceContext(), useProfile());
}
