rules_version = '2';

// Whatever is not allowed here is denied. A client writes only documents that
// it owns; roles, approval and all that is paid for are written by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    function signedIn() {
      return request.auth != null;
    }

    function isUser(id) {
      return signedIn() && request.auth.uid == id;
    }

    // From the database, because a token's claim outlives a change of role.
    function hasRole(role) {
      let account = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      return signedIn() && account.role == role && !('deletedAt' in account);
    }

    function isParty(data) {
      return isUser(data.patientId) || isUser(data.therapistId);
    }

    function written() {
      return request.resource.data;
    }

    function hasExactly(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return written().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, least, most) {
      return value is string && value.size() >= least && value.size() <= most;
    }

    function isTimeZone(value) {
      return isText(value, 1, 64) && value.matches('[A-Za-z][A-Za-z0-9_/+-]*');
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && !('deletedAt' in resource.data)
        && changesOnly(['displayName', 'country', 'language', 'timezone'])
        && isText(written().displayName, 1, 80)
        && written().country.matches('[A-Z]{2}')
        && written().language in ['es', 'en', 'pt']
        && isTimeZone(written().timezone);
    }

    match /consents/{userId} {
      allow get: if isUser(userId);
    }

    match /therapistListings/{therapistId} {
      allow get: if signedIn();
    }

    match /availability/{therapistId} {
      allow get: if isUser(therapistId);
      allow create, update: if isUser(therapistId)
        && hasRole('therapist')
        && hasExactly(written(), ['timezone', 'rules', 'exceptions'])
        && isTimeZone(written().timezone)
        && written().rules is list && written().rules.size() <= 70
        && written().exceptions is list && written().exceptions.size() <= 800;
    }

    match /bookings/{bookingId} {
      allow read: if isParty(resource.data);
    }
  }
}
