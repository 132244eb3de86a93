rules_version = '2';

// Planners write with server credentials, which bypass these rules.
// Whatever is not allowed here is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Planners enter keywords in any letter case, such as " In Progress".
    function normalizeKeyword(text) {
      return text.trim().lower().replace('[ -]', '_');
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isSha256(value) {
      return value is string && value.matches('[0-9a-f]{64}');
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /auditors/{uid} {
      allow get: if isUser(uid);
    }

    // Anyone with the public API key can create an Auth account, so reading
    // items also needs the role that only the server grants.
    match /templates/{templateId}/items/{itemId} {
      allow read: if request.auth != null
        && normalizeKeyword(
          get(/databases/$(database)/documents/auditors/$(request.auth.uid)).data.role
        ) == 'auditor';
    }

    match /audits/{auditId} {
      function isTimestampIfChanged(field) {
        return !(field in getChangedKeys()) || request.resource.data[field] is timestamp;
      }

      function changesOnly(fields) {
        return getChangedKeys().hasOnly(fields.concat(['status', 'updatedAt']));
      }

      function isValidTransition(from, to, data) {
        return (from == 'assigned' && to == 'accepted' && changesOnly([]))
          || (from == 'assigned' && to == 'declined' && changesOnly(['declineReason'])
            && isRequiredText(data.declineReason, 1000))
          || (from == 'accepted' && to == 'accepted' && changesOnly(['downloadedAt']))
          // Claims a run, or takes it over from another phone.
          || (from in ['accepted', 'in_progress'] && to == 'in_progress'
            && changesOnly(['runId', 'startedAt', 'downloadedAt'])
            && isRequiredText(data.runId, 200))
          || (from == 'in_progress' && to == 'signed' && changesOnly(['signedAt'])
            && data.signedAt is timestamp)
          || (from == 'signed' && to == 'synced' && changesOnly([]));
      }

      allow read: if isUser(resource.data.auditorId);
      allow update: if isUser(resource.data.auditorId)
        && isValidTransition(
          normalizeKeyword(resource.data.status),
          normalizeKeyword(request.resource.data.status),
          request.resource.data
        )
        && isTimestampIfChanged('downloadedAt')
        && isTimestampIfChanged('startedAt')
        && isTimestampIfChanged('updatedAt');

      function getAudit() {
        return get(/databases/$(database)/documents/audits/$(auditId)).data;
      }

      function isOwner() {
        return isUser(getAudit().auditorId);
      }

      function isOwnerInStatus(audit, statuses) {
        return isUser(audit.auditorId) && normalizeKeyword(audit.status) in statuses;
      }

      function canWriteRecord(recordId, statuses, fields) {
        let audit = getAudit();
        let data = request.resource.data;
        return isOwnerInStatus(audit, statuses)
          && data.runId is string
          && data.runId == audit.runId
          && data.id == recordId
          && data.auditId == auditId
          && data.keys().hasOnly(fields.concat(['id', 'auditId', 'runId']));
      }

      function isRemoteKey(value) {
        return value == null || isRequiredText(value, 2048);
      }

      // Also true of a repeated write that changes nothing.
      function setsOnlyRemoteKeyOnce() {
        return getChangedKeys().hasOnly(resource.data.remoteKey == null ? ['remoteKey'] : []);
      }

      function isFromEarlierRun() {
        return resource.data.runId != request.resource.data.runId;
      }

      match /answers/{itemId} {
        function isValidAnswer(data) {
          return canWriteRecord(itemId, ['in_progress'], [
              'itemId', 'templateId', 'templateVersion', 'choiceIndex', 'choiceCode',
              'choiceLabel', 'comment', 'answeredAt', 'answeredBy', 'updatedAt', 'revision'
            ])
            && data.itemId == itemId
            && isText(data.templateId, 1500)
            && data.templateVersion is int
            && isText(data.comment, 2000)
            && data.updatedAt is timestamp
            && data.revision is int
            && (data.choiceIndex == null
              ? [data.choiceCode, data.choiceLabel, data.answeredAt, data.answeredBy].hasOnly([null])
              : data.choiceIndex is int && data.choiceIndex >= 0 && data.choiceIndex < 100
                && data.choiceCode is string
                && data.choiceLabel is string
                && data.answeredAt is timestamp
                && data.answeredBy in ['auditor', 'customer']);
        }

        allow read: if isOwner();
        allow create: if isValidAnswer(request.resource.data);
        // A request that timed out can arrive late. It must not undo a newer edit.
        allow update: if isValidAnswer(request.resource.data)
          && (isFromEarlierRun() || request.resource.data.revision >= resource.data.revision);
      }

      match /attachments/{attachmentId} {
        function isValidAttachment(data, statuses) {
          return canWriteRecord(attachmentId, statuses, [
              'answerId', 'kind', 'name', 'mime', 'sizeBytes', 'sha256', 'capturedAt', 'remoteKey'
            ])
            && isText(data.answerId, 1500)
            && data.kind in ['photo', 'file']
            && isText(data.name, 255)
            && data.mime.matches('application/pdf|image/[a-z0-9.+-]{1,50}')
            && data.sizeBytes is int && data.sizeBytes > 0 && data.sizeBytes <= 20 * 1024 * 1024
            && isSha256(data.sha256)
            && data.capturedAt is timestamp
            && isRemoteKey(data.remoteKey);
        }

        allow read: if isOwner();
        allow create: if isValidAttachment(request.resource.data, ['in_progress']);
        allow update: if isFromEarlierRun()
          ? isValidAttachment(request.resource.data, ['in_progress'])
          : isValidAttachment(request.resource.data, ['in_progress', 'signed'])
            && setsOnlyRemoteKeyOnce();
        allow delete: if isOwnerInStatus(getAudit(), ['in_progress']);
      }

      match /geoStamps/{stampId} {
        function isValidGeoStamp(data) {
          return canWriteRecord(stampId, ['in_progress'], [
              'event', 'lat', 'lng', 'accuracyM', 'mocked', 'takenAt', 'source'
            ])
            && data.event in ['start', 'sign']
            && data.mocked is bool
            && data.takenAt is timestamp
            && (data.source == 'gps'
              ? data.lat is number && math.abs(data.lat) <= 90
                && data.lng is number && math.abs(data.lng) <= 180
                && (data.accuracyM == null || data.accuracyM is number)
              : data.source == 'unavailable' && [data.lat, data.lng, data.accuracyM].hasOnly([null]));
        }

        allow read: if isOwner();
        allow create, update: if isValidGeoStamp(request.resource.data);
      }

      match /signatures/{signatureId} {
        function isValidSignature(data) {
          return canWriteRecord(signatureId, ['in_progress'], [
              'role', 'printedName', 'strokesSvg', 'signedAt'
            ])
            && data.role in ['auditor', 'customer']
            && isRequiredText(data.printedName, 120)
            && isRequiredText(data.strokesSvg, 101000)
            && data.signedAt is timestamp;
        }

        allow read: if isOwner();
        allow create, update: if isValidSignature(request.resource.data);
      }

      match /reports/{reportId} {
        function isValidReport(data) {
          return canWriteRecord(reportId, ['signed'], [
              'sha256', 'fileSha256', 'createdAt', 'remoteKey', 'signedAudit'
            ])
            && isSha256(data.sha256)
            && isSha256(data.fileSha256)
            && data.createdAt is timestamp
            && isRemoteKey(data.remoteKey)
            && data.signedAudit.keys().hasOnly([
              'id', 'auditorId', 'clientName', 'siteAddress', 'type', 'scheduledStart',
              'scheduledEnd', 'templateId', 'templateVersion', 'runId', 'startedAt', 'signedAt'
            ]);
        }

        allow read: if isOwner();
        allow create: if isValidReport(request.resource.data);
        allow update: if isValidReport(request.resource.data) && setsOnlyRemoteKeyOnce();
      }
    }
  }
}
