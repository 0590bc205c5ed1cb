import type {Contact, ContactDraft} from '@pitchfolio/domain';
import {createId} from '../../utils/ids';
import type {ServiceContext} from '../context';

/** Returns a new private contact of the user with the details of `draft`. */
export function buildContact(context: ServiceContext, draft: ContactDraft): Contact {
  const now = context.adapters.clock.getTime();
  return {
    id: createId(),
    ownerId: context.userId,
    firstName: draft.firstName,
    lastName: draft.lastName,
    org: draft.org,
    title: draft.title,
    industry: draft.industry ?? null,
    phones: draft.phones,
    emails: draft.emails,
    isOptedOut: draft.isOptedOut ?? false,
    isDirectlyAssigned: false,
    sharedWithCompany: false,
    companyId: null,
    mergedFrom: [],
    mergedIntoId: null,
    distinctFromIds: [],
    createdAt: now,
    updatedAt: now,
  };
}
