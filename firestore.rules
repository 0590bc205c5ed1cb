rules_version = '2';

// Fields and sizes mirror domain/src/model. A collection or field that is not listed here is
// server-only. A batch may look up 20 distinct documents, so a write looks up only the caller's
// user document and, for a new playbook item, its playbook.
service cloud.firestore {
  match /databases/{database}/documents {

    // The caller

    function getCaller() {
      let userPath = /databases/$(database)/documents/users/$(request.auth.uid);
      return exists(userPath) ? get(userPath).data : {};
    }

    // An ID token outlives the revocation of its session by up to an hour.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.auth_time >= getCaller().get('sessionsValidAfter', 0);
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId && isSignedIn();
    }

    function canWriteAs(userId) {
      return isCaller(userId) && getCaller().get('deletedAt', null) == null;
    }

    function isMemberOf(companyId) {
      return isSignedIn() && companyId != null && getCaller().get('companyId', null) == companyId;
    }

    function isAdminOf(companyId) {
      return isMemberOf(companyId) && getCaller().role == 'admin';
    }

    // Field types

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isTextOrNull(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isIdOrNull(value) {
      return value == null || isId(value);
    }

    function isIntOrNull(value) {
      return value == null || value is int;
    }

    // Rules cannot iterate, so whoever reads a list validates its elements.
    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    // Synced documents

    function getChangedFields() {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
    }

    function changesOnly(fields) {
      return getChangedFields().hasOnly(fields.concat(['ownerId', 'syncedAt']));
    }

    // A phone may ask whether one of its documents has reached the server.
    function isOwnerRead() {
      return isCaller(resource.data.ownerId) || (resource == null && isSignedIn());
    }

    function isTombstoneWrite() {
      return request.resource.data.get('isDeleted', false) == true
        && request.resource.data.keys().hasOnly(['ownerId', 'isDeleted', 'syncedAt']);
    }

    // Only another tombstone can replace a tombstone.
    function isOwnerWrite() {
      return canWriteAs(request.resource.data.ownerId)
        && request.resource.data.syncedAt == request.time
        && (resource == null || resource.data.ownerId == request.auth.uid)
        && (resource == null || !('isDeleted' in resource.data) || isTombstoneWrite());
    }

    function isValidContactRecord(data, otherFields) {
      return changesOnly(otherFields.concat(['contactId', 'originalContactId', 'contactName']))
        && isId(data.contactId)
        && isId(data.originalContactId)
        && isTextOrNull(data.contactName, 500);
    }

    // Company data

    // A departed member's documents stay assigned until the server has withdrawn them all. During
    // that time they are unreadable, and so is any query that could return one.
    function isSharedWithCaller(data) {
      return data.sharedWithCompany == true
        && isMemberOf(data.companyId)
        && hasCurrentOwner(data);
    }

    function hasCurrentOwner(data) {
      let company = get(/databases/$(database)/documents/companies/$(data.companyId)).data;
      return company.departingMemberIds.size() == 0 || !(data.ownerId in company.departingMemberIds);
    }

    function isAssignedToCallerCompany(data) {
      return data.sharedWithCompany == true && isMemberOf(data.companyId);
    }

    function isValidAssignment(data) {
      return (data.sharedWithCompany == false && data.companyId == null)
        || (resource != null && !getChangedFields().hasAny(['sharedWithCompany', 'companyId']))
        || isAssignedToCallerCompany(data);
    }

    function isPublishedToCaller(playbook) {
      return isMemberOf(playbook.companyId)
        && playbook.audience in {
          'admin': ['employees', 'partners', 'all'],
          'employee': ['employees', 'all'],
          'partner': ['partners', 'all']
        }[getCaller().role];
    }

    // Collections

    match /users/{userId} {
      // Either the server or a phone can write this document first, so every field is optional.
      function isValidUser(data) {
        return changesOnly([
            'email', 'name', 'title', 'org', 'phones', 'phonesOrder', 'emails', 'emailsOrder',
            'website', 'regionCode', 'isOnboarded', 'hasAiConsent', 'importInstallId'
          ])
          && data.ownerId == userId
          && data.syncedAt == request.time
          && isText(data.get('email', ''), 254)
          && isText(data.get('name', ''), 200)
          && isTextOrNull(data.get('title', null), 200)
          && isTextOrNull(data.get('org', null), 200)
          && isList(data.get('phones', []), 50)
          && isList(data.get('phonesOrder', []), 50)
          && isList(data.get('emails', []), 50)
          && isList(data.get('emailsOrder', []), 50)
          && isTextOrNull(data.get('website', null), 2000)
          && isTextOrNull(data.get('regionCode', null), 2)
          && data.get('isOnboarded', false) is bool
          && data.get('hasAiConsent', false) is bool
          && isIdOrNull(data.get('importInstallId', null));
      }

      allow get: if isCaller(userId);
      allow list: if isCaller(resource.data.ownerId);
      allow create, update: if canWriteAs(userId) && isValidUser(request.resource.data);

      // Every upload batch writes this document, so a replayed batch is denied as a whole.
      match /installs/{installId} {
        function isNextSequenceRange(data) {
          return data.keys().hasOnly(['firstSequence', 'lastSequence'])
            && data.firstSequence is int
            && data.lastSequence is int
            && data.lastSequence >= data.firstSequence
            && (resource == null || data.firstSequence > resource.data.lastSequence);
        }

        allow get: if isCaller(userId);
        allow create, update: if canWriteAs(userId) && isNextSequenceRange(request.resource.data);
      }
    }

    match /contacts/{contactId} {
      function isValidContact(data) {
        return changesOnly([
            'firstName', 'lastName', 'org', 'title', 'industry', 'phones', 'phonesOrder', 'emails',
            'emailsOrder', 'isOptedOut', 'isDirectlyAssigned', 'sharedWithCompany', 'companyId',
            'mergedFrom', 'mergedIntoId', 'mergedDetails', 'distinctFromIds', 'createdAt',
            'updatedAt'
          ])
          && isText(data.firstName, 200)
          && isText(data.lastName, 200)
          && isTextOrNull(data.org, 200)
          && isTextOrNull(data.title, 200)
          && isTextOrNull(data.industry, 200)
          && isList(data.phones, 50)
          && isList(data.get('phonesOrder', []), 50)
          && isList(data.emails, 50)
          && isList(data.get('emailsOrder', []), 50)
          && data.isOptedOut is bool
          && data.isDirectlyAssigned is bool
          && isList(data.mergedFrom, 20000)
          && isIdOrNull(data.mergedIntoId)
          && (data.get('mergedDetails', null) == null || data.mergedDetails is map)
          && isList(data.distinctFromIds, 20000)
          && data.createdAt is int
          && data.updatedAt is int
          && isValidAssignment(data)
          && isValidDirectAssignment(data);
      }

      // A patch that was queued in a former company must not assign the contact to the next one.
      function isValidDirectAssignment(data) {
        return !data.isDirectlyAssigned
          || !getChangedFields().hasAny(['isDirectlyAssigned'])
          || isAssignedToCallerCompany(data);
      }

      allow read: if isOwnerRead() || isSharedWithCaller(resource.data);
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidContact(request.resource.data));
    }

    match /lists/{listId} {
      function isValidList(data) {
        return changesOnly(['name', 'sharedWithCompany', 'companyId', 'memberIds', 'createdAt'])
          && isText(data.name, 40)
          && data.name.size() > 0
          && isList(data.memberIds, 20000)
          && data.createdAt is int
          && isValidAssignment(data);
      }

      allow read: if isOwnerRead() || isSharedWithCaller(resource.data);
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidList(request.resource.data));
    }

    match /playbooks/{playbookId} {
      function isValidPlaybook(data) {
        return changesOnly(['companyId', 'name', 'industry', 'audience', 'createdAt'])
          && isText(data.name, 200)
          && isTextOrNull(data.industry, 200)
          && data.audience in ['personal', 'employees', 'partners', 'all']
          && data.createdAt is int
          && (data.audience == 'personal' ? data.companyId == null : isAdminOf(data.companyId));
      }

      allow read: if isOwnerRead() || isPublishedToCaller(resource.data);
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidPlaybook(request.resource.data));
    }

    match /playbookItems/{itemId} {
      function getPlaybookPath(item) {
        return /databases/$(database)/documents/playbooks/$(item.playbookId);
      }

      function isValidPlaybookItem(data) {
        return changesOnly(['playbookId', 'kind', 'title', 'subject', 'body', 'mediaUrl', 'position'])
          && isId(data.playbookId)
          && data.kind in ['pitch', 'video', 'datasheet', 'thankyou', 'followup', 'request', 'other']
          && isText(data.title, 200)
          && isTextOrNull(data.subject, 500)
          && isText(data.body, 10000)
          && isTextOrNull(data.mediaUrl, 2000)
          && data.position is number
          && (!getChangedFields().hasAny(['playbookId']) || !isInForeignPlaybook(data));
      }

      // A playbook that was created and deleted offline reaches the server after its first items.
      function isInForeignPlaybook(item) {
        return existsAfter(getPlaybookPath(item))
          && getAfter(getPlaybookPath(item)).data.ownerId != request.auth.uid;
      }

      allow read: if isOwnerRead() || isPublishedToCaller(get(getPlaybookPath(resource.data)).data);
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidPlaybookItem(request.resource.data));
    }

    match /shares/{shareId} {
      function isValidNewShare(data) {
        return changesOnly([
            'contactId', 'playbookId', 'itemId', 'itemTitle', 'channel', 'address', 'subject',
            'finalText', 'isCopyRequested', 'status', 'failureReason', 'isFailureDismissed',
            'retryCount', 'createdAt'
          ])
          && isId(data.contactId)
          && isId(data.playbookId)
          && isId(data.itemId)
          && isText(data.itemTitle, 200)
          && [data.channel, data.status] in [['email', 'queued'], ['sms', 'handedOff']]
          && isText(data.address, 254)
          && isTextOrNull(data.subject, 500)
          && isText(data.finalText, 10000)
          && data.isCopyRequested is bool
          && isTextOrNull(data.failureReason, 200)
          && data.get('isFailureDismissed', false) is bool
          && data.retryCount is int
          && data.createdAt is int;
      }

      function isValidQueueUpdate(data) {
        return changesOnly(['status', 'failureReason', 'isFailureDismissed', 'retryCount'])
          && resource.data.status in ['queued', 'failed']
          && data.status in ['queued', 'failed']
          && isTextOrNull(data.failureReason, 200)
          && data.get('isFailureDismissed', false) is bool
          && data.retryCount is int;
      }

      allow read: if isOwnerRead();
      allow create: if isOwnerWrite()
        && (isTombstoneWrite() || isValidNewShare(request.resource.data));
      allow update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidQueueUpdate(request.resource.data));
    }

    match /history/{historyItemId} {
      function isValidHistoryItem(data) {
        return isValidContactRecord(data, ['type', 'refId', 'summary', 'detail', 'at'])
          && data.type in [
            'call', 'sms', 'email', 'note', 'action', 'followup', 'update', 'share', 'vcard'
          ]
          && isIdOrNull(data.refId)
          && isText(data.summary, 300)
          && isTextOrNull(data.detail, 50000)
          && data.at is int;
      }

      allow read: if isOwnerRead();
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidHistoryItem(request.resource.data));
    }

    match /notes/{noteId} {
      function isValidNote(data) {
        return isValidContactRecord(data, ['body', 'createdAt', 'updatedAt'])
          && isText(data.body, 50000)
          && data.createdAt is int
          && data.updatedAt is int;
      }

      allow read: if isOwnerRead();
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidNote(request.resource.data));
    }

    match /actions/{actionId} {
      function isValidAction(data) {
        return isValidContactRecord(data, [
            'direction', 'title', 'dueAt', 'state', 'createdAt', 'closedAt'
          ])
          && data.direction in ['given', 'taken']
          && isText(data.title, 200)
          && data.dueAt is int
          && data.state in ['open', 'done', 'cancelled']
          && data.createdAt is int
          && isIntOrNull(data.closedAt);
      }

      allow read: if isOwnerRead();
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidAction(request.resource.data));
    }

    match /followUps/{followUpId} {
      function isValidFollowUp(data) {
        return isValidContactRecord(data, ['dueAt', 'state', 'note', 'createdAt', 'closedAt'])
          && data.dueAt is int
          && data.state in ['scheduled', 'done', 'reset']
          && isTextOrNull(data.note, 10000)
          && data.createdAt is int
          && isIntOrNull(data.closedAt);
      }

      allow read: if isOwnerRead();
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidFollowUp(request.resource.data));
    }

    match /merges/{mergeId} {
      function isValidMerge(data) {
        return changesOnly([
            'survivorId', 'absorbedId', 'reason', 'isAutomatic', 'survivorBefore', 'absorbedBefore',
            'survivorAfter', 'survivorListIds', 'absorbedListIds', 'resetFollowUpIds',
            'assignedContactIds', 'mergedAt'
          ])
          && isId(data.survivorId)
          && isId(data.absorbedId)
          && data.reason in ['phone', 'email', 'nameAndOrg']
          && data.isAutomatic is bool
          && data.survivorBefore is map
          && data.absorbedBefore is map
          && data.survivorAfter is map
          && isList(data.survivorListIds, 20000)
          && isList(data.absorbedListIds, 20000)
          && isList(data.resetFollowUpIds, 20000)
          && isList(data.assignedContactIds, 2)
          && data.mergedAt is int;
      }

      allow read: if isOwnerRead();
      allow create, update: if isOwnerWrite()
        && (isTombstoneWrite() || isValidMerge(request.resource.data));
    }

    // A score's id derives from its address, so even its absence is private.
    match /emailScores/{scoreId} {
      allow read: if isCaller(resource.data.ownerId);
    }

    match /companies/{companyId} {
      allow get: if isAdminOf(companyId);

      match /members/{memberId} {
        allow read: if isMemberOf(companyId);
      }
    }
  }
}
