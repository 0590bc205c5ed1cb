import {isSupportedRegion, type User} from '@pitchfolio/domain';
import {getUser} from '../database/repositories/users';
import type {ServiceContext} from './context';

/** Returns the region for parsing and showing numbers: the profile's, otherwise the device's. */
export function selectRegionCode(context: ServiceContext, user: User): string {
  return user.regionCode && isSupportedRegion(user.regionCode)
    ? user.regionCode
    : context.adapters.region.getRegionCode();
}

export async function getRegionCode(context: ServiceContext): Promise<string> {
  return selectRegionCode(context, await getUser(context.database, context.userId));
}
