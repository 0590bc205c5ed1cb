import type {UseMutationResult} from '@tanstack/react-query';
import {type ProfileChanges, updateProfile} from '../../services/profile/updateProfile';
import {useServiceMutation} from '../useServiceMutation';

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileChanges> {
  return useServiceMutation(updateProfile);
}
