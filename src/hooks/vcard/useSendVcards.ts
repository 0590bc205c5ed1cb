import type {UseMutationResult} from '@tanstack/react-query';
import {sendVcards, type VcardConfirmation} from '../../services/vcard/sendVcards';
import {useServiceMutation} from '../useServiceMutation';

export function useSendVcards(): UseMutationResult<void, Error, VcardConfirmation> {
  return useServiceMutation(sendVcards, {isErrorInline: true});
}
