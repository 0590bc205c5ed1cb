import {onCall} from 'firebase-functions/https';
import {authenticateCaller} from '../common/requests';
import {removeFromCompany} from './removeFromCompany';

export const leaveCompany = onCall(async (request): Promise<void> => {
  const user = await authenticateCaller(request);
  await removeFromCompany(user.id);
});
