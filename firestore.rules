rules_version = '2';

// The app reaches Firestore only through the functions. These rules bound what a
// signed-in user can do with their own token. A path with no rule is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function getMarkerPath(uid) {
      return /databases/$(database)/documents/accounts/$(uid);
    }

    function hasMarker(uid) {
      return exists(getMarkerPath(uid));
    }

    // An ID token stays valid for an hour after its user is deleted or its
    // sessions are revoked, so the server records both in the account's marker.
    function isSessionActive(uid) {
      let marker = get(getMarkerPath(uid)).data;
      return marker.status == 'active'
        && request.auth.token.auth_time >= marker.get('minAuthTime', 0);
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function canRead(uid) {
      return isOwner(uid) && (!hasMarker(uid) || isSessionActive(uid));
    }

    function canWrite(uid) {
      return isOwner(uid) && hasMarker(uid) && isSessionActive(uid);
    }

    function getEnvelopeFields() {
      return ['id', 'userId', 'createdAt', 'updatedAt', 'deviceId', 'versionVector'];
    }

    // The rules tests hold these lists to the schemas in core/schemas.
    function getFieldsByCollection() {
      return {
        'profile': [
          'name', 'trade', 'logoId', 'address', 'phone', 'email', 'brandColor',
          'currency', 'taxRatePct', 'taxName', 'secondTax', 'pricesIncludeTax',
          'estimatePrefix', 'invoicePrefix', 'nextEstimateNo', 'nextInvoiceNo',
          'defaultTemplateId', 'paperFormat', 'defaultDueDays', 'defaultValidDays',
          'businessIds', 'estimateTitle', 'invoiceTitle', 'legalNote', 'terms',
          'paymentInstructions', 'paymentLink', 'iban'
        ],
        'clients': [
          'name', 'email', 'phone', 'address', 'taxId', 'notes',
          'deleted', 'seenActivityIds'
        ],
        'documents': [
          'type', 'number', 'numberRevision', 'hasDuplicateNumber', 'activity',
          'clientId', 'clientSnapshot', 'businessSnapshot', 'templateId',
          'issueDate', 'dueDate', 'validUntil', 'supplyDate', 'jobAddress', 'orderNumber',
          'currency', 'taxRatePct', 'taxName', 'secondTax', 'pricesIncludeTax',
          'lines', 'discount', 'discountPct', 'deposit', 'notes',
          'sourceEstimateId', 'aiGenerated', 'printedPhotoIds', 'jobInput',
          'deleted', 'seenActivityIds'
        ],
        'prices': [
          'description', 'unit', 'unitPrice', 'currency', 'aliases', 'useCount',
          'lastUsedAt', 'deleted', 'seenActivityIds'
        ],
        'media': [
          'mimeType', 'base64', 'width', 'height', 'thumbnail',
          'deleted', 'seenActivityIds'
        ]
      };
    }

    match /users/{uid}/{collection}/{recordId} {
      function isRecordCollection() {
        return collection in getFieldsByCollection();
      }

      function hasOnlyKnownFields(record) {
        return record.keys().hasOnly(
          getEnvelopeFields().concat(getFieldsByCollection()[collection])
        );
      }

      allow read: if isRecordCollection() && canRead(uid);
      allow delete: if isRecordCollection() && canWrite(uid);
      allow create, update: if isRecordCollection()
        && canWrite(uid)
        && request.resource.data.userId == uid
        && hasOnlyKnownFields(request.resource.data);
    }

    match /users/{uid}/account/{name} {
      allow get: if name in ['entitlement', 'usage'] && canRead(uid);
    }
  }
}
