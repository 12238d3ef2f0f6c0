rules_version = '2';

// The limits repeat those in lib/domain; tests/server/rules fails if the two differ.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, hence the marker.
    function canWrite(userId) {
      return isOwner(userId) && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    // Rules have no loops, so each of the 10 allowed indexes is listed.
    function isTextList(values, maxLength) {
      let count = values.size();
      return values is list
        && count <= 10
        && (count < 1 || isText(values[0], 1, maxLength))
        && (count < 2 || isText(values[1], 1, maxLength))
        && (count < 3 || isText(values[2], 1, maxLength))
        && (count < 4 || isText(values[3], 1, maxLength))
        && (count < 5 || isText(values[4], 1, maxLength))
        && (count < 6 || isText(values[5], 1, maxLength))
        && (count < 7 || isText(values[6], 1, maxLength))
        && (count < 8 || isText(values[7], 1, maxLength))
        && (count < 9 || isText(values[8], 1, maxLength))
        && (count < 10 || isText(values[9], 1, maxLength));
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isLocalTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isEpochMs(value) {
      return value is int && value >= 0 && value <= 253402300799999;
    }

    function isRating(value) {
      return value is int && value >= 1 && value <= 5;
    }

    // Reading an absent key is an error, which denies the write, so each checked key is required.
    function hasOnlyRecordKeys(data, contentKeys) {
      return data.keys().hasOnly(['id', 'userId', 'updatedAt', 'syncedAt'].concat(contentKeys));
    }

    function isOccurrence(data) {
      return isEpochMs(data.occurredAt) && isLocalDate(data.localDate) && isLocalTime(data.localTime);
    }

    match /rituals/{ritualId} {
      allow read: if request.auth != null;
    }

    match /deletedAccounts/{userId} {
      allow get: if isOwner(userId);
    }

    // No rule allows delete: a tombstone replaces a record, and only the server removes an account.
    match /users/{userId} {
      // Every other field of the profile belongs to the server.
      function listClientFields() {
        return [
          'appleSub', 'email', 'displayName', 'shadowDescription', 'createdAt',
          'morningRitualId', 'eveningRitualId', 'assignments',
          'morningReminder', 'eveningReminder', 'timezone', 'pushToken', 'nextPushAt'
        ];
      }

      function isProfile(data) {
        return data.id == userId
          && isText(data.appleSub, 1, 255)
          && isOptionalText(data.email, 320)
          && isText(data.displayName, 1, 40)
          && isOptionalText(data.shadowDescription, 500)
          && isEpochMs(data.createdAt)
          && (data.morningRitualId == null || isId(data.morningRitualId))
          && (data.eveningRitualId == null || isId(data.eveningRitualId))
          && data.assignments is list
          && isLocalTime(data.morningReminder)
          && isLocalTime(data.eveningReminder)
          && isText(data.timezone, 1, 64)
          && isOptionalText(data.pushToken, 4096)
          && (data.nextPushAt == null || isEpochMs(data.nextPushAt))
          && data.fieldUpdatedAt.keys().hasOnly(listClientFields());
      }

      function isFieldNewer(field, changedFields, stamps, storedStamps) {
        return !(field in changedFields)
          || (isEpochMs(stamps[field]) && stamps[field] > storedStamps.get(field, -1));
      }

      // A field whose value or stamp changes needs a stamp above the stored one.
      function areFieldsNewer(changedKeys, stamps, storedStamps) {
        let changedFields = changedKeys.union(stamps.diff(storedStamps).affectedKeys());
        return isFieldNewer('appleSub', changedFields, stamps, storedStamps)
          && isFieldNewer('email', changedFields, stamps, storedStamps)
          && isFieldNewer('displayName', changedFields, stamps, storedStamps)
          && isFieldNewer('shadowDescription', changedFields, stamps, storedStamps)
          && isFieldNewer('createdAt', changedFields, stamps, storedStamps)
          && isFieldNewer('morningRitualId', changedFields, stamps, storedStamps)
          && isFieldNewer('eveningRitualId', changedFields, stamps, storedStamps)
          && isFieldNewer('assignments', changedFields, stamps, storedStamps)
          && isFieldNewer('morningReminder', changedFields, stamps, storedStamps)
          && isFieldNewer('eveningReminder', changedFields, stamps, storedStamps)
          && isFieldNewer('timezone', changedFields, stamps, storedStamps)
          && isFieldNewer('pushToken', changedFields, stamps, storedStamps)
          && isFieldNewer('nextPushAt', changedFields, stamps, storedStamps);
      }

      function canWriteProfile(data, storedData) {
        let changedKeys = data.diff(storedData).affectedKeys();
        return canWrite(userId)
          && changedKeys.hasOnly(listClientFields().concat(['id', 'fieldUpdatedAt']))
          && isProfile(data)
          && areFieldsNewer(changedKeys, data.fieldUpdatedAt, storedData.get('fieldUpdatedAt', {}));
      }

      allow get: if isOwner(userId);
      allow create: if canWriteProfile(request.resource.data, {});
      allow update: if canWriteProfile(request.resource.data, resource.data);
    }

    match /users/{userId}/{collectionName}/{recordId} {
      function isRitualLog(data) {
        let keys = ['ritualId', 'slot', 'localDate', 'completedAt', 'moodBefore', 'moodAfter', 'note'];
        return hasOnlyRecordKeys(data, keys)
          && isId(data.ritualId)
          && data.slot in ['morning', 'evening']
          && isLocalDate(data.localDate)
          && recordId == data.localDate + '_' + data.slot
          && isEpochMs(data.completedAt)
          && isRating(data.moodBefore)
          && isRating(data.moodAfter)
          && isOptionalText(data.note, 300);
      }

      function isHijack(data) {
        return hasOnlyRecordKeys(data, [
            'occurredAt', 'localDate', 'localTime',
            'trigger', 'behaviour', 'aftermath', 'intensity', 'tags'
          ])
          && isOccurrence(data)
          && isText(data.trigger, 1, 200)
          && isText(data.behaviour, 1, 200)
          && isOptionalText(data.aftermath, 300)
          && isRating(data.intensity)
          && isTextList(data.tags, 30);
      }

      function isDump(data) {
        let keys = ['localDate', 'body', 'plainText', 'mood', 'wordCount', 'revision'];
        return hasOnlyRecordKeys(data, keys)
          && isLocalDate(data.localDate)
          && recordId == data.localDate
          && isText(data.body, 0, 400000)
          && isText(data.plainText, 0, 110000)
          && (data.mood == null || isRating(data.mood))
          && (data.wordCount is int && data.wordCount >= 0);
      }

      function isUrge(data) {
        return hasOnlyRecordKeys(data, ['occurredAt', 'localDate', 'localTime', 'trigger'])
          && isOccurrence(data)
          && isOptionalText(data.trigger, 200);
      }

      function isPlan(data) {
        return hasOnlyRecordKeys(data, ['trigger', 'action', 'createdAt', 'startDate', 'archivedAt'])
          && isText(data.trigger, 1, 200)
          && isText(data.action, 1, 200)
          && isEpochMs(data.createdAt)
          && isLocalDate(data.startDate)
          && (data.archivedAt == null || isEpochMs(data.archivedAt));
      }

      function isCustomRitual(data) {
        return hasOnlyRecordKeys(data, ['title', 'slot', 'steps', 'removedAt'])
          && isText(data.title, 1, 60)
          && data.slot in ['morning', 'evening', 'any']
          && isTextList(data.steps, 200)
          && (data.removedAt == null || isEpochMs(data.removedAt));
      }

      function isTriggerMerge(data) {
        return hasOnlyRecordKeys(data, ['sourceTrigger', 'targetTrigger'])
          && isText(data.sourceTrigger, 1, 200)
          && isText(data.targetTrigger, 1, 200);
      }

      function isTombstone(data) {
        let keys = collectionName == 'dumps' ? ['deleted', 'revision'] : ['deleted'];
        return hasOnlyRecordKeys(data, keys) && data.deleted == true;
      }

      function isClientCollection() {
        return collectionName in
          ['ritualLogs', 'hijacks', 'dumps', 'urges', 'plans', 'customRituals', 'triggerMerges'];
      }

      // The latest updatedAt wins, and a dump must also be based on the stored revision.
      function canWriteRecord(data, storedData) {
        return canWrite(userId)
          && isClientCollection()
          && isId(recordId)
          && data.id == recordId
          && data.userId == userId
          && data.syncedAt == request.time
          && isEpochMs(data.updatedAt)
          && data.updatedAt > storedData.get('updatedAt', -1)
          && (collectionName != 'dumps' || data.revision == storedData.get('revision', 0) + 1)
          && (isTombstone(data)
            || (collectionName == 'ritualLogs' && isRitualLog(data))
            || (collectionName == 'hijacks' && isHijack(data))
            || (collectionName == 'dumps' && isDump(data))
            || (collectionName == 'urges' && isUrge(data))
            || (collectionName == 'plans' && isPlan(data))
            || (collectionName == 'customRituals' && isCustomRitual(data))
            || (collectionName == 'triggerMerges' && isTriggerMerge(data)));
      }

      allow read: if isOwner(userId) && (isClientCollection() || collectionName == 'reports');
      allow create: if canWriteRecord(request.resource.data, {});
      allow update: if canWriteRecord(request.resource.data, resource.data);
    }
  }
}
