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
      return signedIn() && account.role == role && !('deletedAt' in account)
        // Staff sign in with Google only.
        && (role in ['patient', 'therapist'] || request.auth.token.firebase.sign_in_provider == 'google.com');
    }

    function hasOpenAccount(id) {
      return !('deletedAt' in get(/databases/$(database)/documents/users/$(id)).data);
    }

    // Every write needs an open account: a token outlives the closing and the purge of its own.
    function isOpen() {
      return signedIn() && hasOpenAccount(request.auth.uid);
    }

    // From the documents that a closing and a suspension write, so that no later step has to run first.
    function isPractising(therapistId) {
      let profile = /databases/$(database)/documents/therapistProfiles/$(therapistId);
      return hasOpenAccount(therapistId)
        && !(exists(profile) && get(profile).data.get('status', null) == 'suspended');
    }

    function isParty(data) {
      return isUser(data.patientId) || isUser(data.therapistId);
    }

    // For whatever one of the two sends the other. `isParty` alone is for records, such as a booking.
    function receivesIn(pair) {
      return isUser(pair.patientId) || (isUser(pair.therapistId) && isPractising(pair.therapistId));
    }

    // Nothing is sent by, or to, a suspended therapist or a closed account.
    function sendsIn(pair) {
      return isParty(pair) && hasOpenAccount(pair.patientId) && isPractising(pair.therapistId);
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
        && changesOnly(['country', 'language', 'timezone', 'chosenTimezone'])
        && written().country.matches('[A-Z]{2}')
        && written().language in ['es', 'en', 'pt']
        && isTimeZone(written().timezone)
        // A phone that has not yet heard of a chosen zone cannot put its own in its place.
        && written().get('chosenTimezone', null) in [null, written().timezone];
    }

    match /consents/{userId} {
      allow get: if isUser(userId);
    }

    match /therapistProfiles/{therapistId} {
      function isTraining(entries, index) {
        return entries.size() <= index || (hasExactly(entries[index], ['title', 'school', 'year'])
          && isText(entries[index].title + entries[index].school + entries[index].year, 0, 3000));
      }

      function isChoices(choices, most) {
        return choices is list && choices.size() <= most && isText(choices.join(''), 0, 20 * most);
      }

      // Looser than the form's rules, so that an unfinished or overlong answer is kept. Nothing is published from a draft.
      function isDraft(draft) {
        let training = draft.get('training', []);
        return draft.keys().hasOnly(['name', 'photo', 'bio', 'gender', 'practisingSince', 'specialties', 'languages', 'approaches',
            'firstSession', 'price', 'currency', 'licenseCountry', 'licenseNumber', 'showsLicense', 'training'])
          && isText(draft.get('name', ''), 0, 500)
          && (draft.get('photo', null) == null || isText(draft.photo, 1, 53336))
          && isText(draft.get('bio', ''), 0, 20000)
          && draft.get('gender', null) in [null, 'female', 'male', 'nonBinary']
          && isText(draft.get('practisingSince', ''), 0, 500)
          && isChoices(draft.get('specialties', []), 6)
          && isChoices(draft.get('languages', []), 3) && draft.get('languages', []).hasOnly(['es', 'en', 'pt'])
          && isChoices(draft.get('approaches', []), 3)
          && isText(draft.get('firstSession', ''), 0, 20000)
          && isText(draft.get('price', ''), 0, 500)
          && isText(draft.get('currency', 'USD'), 3, 3)
          && (draft.get('licenseCountry', null) == null || isText(draft.licenseCountry, 2, 2))
          && isText(draft.get('licenseNumber', ''), 0, 500)
          && draft.get('showsLicense', false) is bool
          && training is list && training.size() <= 4
          && isTraining(training, 0) && isTraining(training, 1) && isTraining(training, 2) && isTraining(training, 3);
      }

      function isOwnDraft() {
        return isUser(therapistId) && hasRole('therapist') && isDraft(written().draft);
      }

      allow get: if isUser(therapistId);
      allow read: if hasRole('verifier');
      allow create: if isOwnDraft() && hasExactly(written(), ['draft']);
      allow update: if isOwnDraft() && changesOnly(['draft']);
    }

    match /therapistListings/{therapistId} {
      allow get: if signedIn();
    }

    // Visitors see estimates too.
    match /rates/{table} {
      allow get: if true;
    }

    // Only as a list: fetching one would tell the operator which scale is given.
    match /scales/{scaleId} {
      allow list: if hasRole('therapist');
    }

    match /invitations/{code} {
      allow list: if isUser(resource.data.therapistId);
    }

    match /questionnaireResponses/{patientId} {
      // There is no field for the question on self-harm: its answer never leaves the phone.
      function areAnswers(answers) {
        return hasExactly(answers, ['mood', 'anxiety', 'sleep', 'mainConcern', 'secondConcern',
            'gender', 'language', 'budget', 'timeOfDay'])
          && [answers.mood, answers.anxiety, answers.sleep, answers.budget].hasOnly([1, 2, 3, 4, 5])
          && isText(answers.mainConcern, 1, 20)
          && isText(answers.secondConcern, 1, 20)
          && answers.gender in ['female', 'male', 'nonBinary', 'any']
          && answers.language in ['es', 'en', 'pt']
          && answers.timeOfDay in ['morning', 'afternoon', 'evening', 'any'];
      }

      allow get: if isUser(patientId);
      allow delete: if isUser(patientId) && isOpen();
      allow create, update: if isUser(patientId)
        && hasRole('patient')
        && 'healthData' in get(/databases/$(database)/documents/consents/$(patientId)).data.inForce
        && hasExactly(written(), ['patientId', 'answers', 'moodScore', 'primarySpecialty', 'completedAt'])
        && written().patientId == patientId
        && areAnswers(written().answers)
        && written().moodScore == written().answers.mood
        && written().primarySpecialty == written().answers.mainConcern
        && written().completedAt is int;
    }

    match /matches/{patientId} {
      allow get: if isUser(patientId);
    }

    match /availability/{therapistId} {
      function isNotice(hours) {
        return hours is int && hours >= 0 && hours <= 168;
      }

      allow get: if isUser(therapistId);
      allow create, update: if isUser(therapistId)
        && hasRole('therapist')
        && written().keys().hasOnly(['timezone', 'rules', 'exceptions', 'noticeHours', 'firstMeeting', 'notTakingNew', 'away'])
        && written().get('firstMeeting', false) is bool
        && written().get('notTakingNew', false) is bool
        // The server adds an absence, once it has settled the sessions in it. The owner may drop one.
        && written().get('away', []).hasOnly(resource == null ? [] : resource.data.get('away', []))
        && written().get('away', []).size() <= 50
        && isNotice(written().get('noticeHours', 0))
        && isTimeZone(written().timezone)
        && written().rules is list && written().rules.size() <= 70
        && written().exceptions is list && written().exceptions.size() <= 800;
    }

    match /calendarLinks/{therapistId} {
      allow get: if isUser(therapistId);
    }

    match /notifications/{noticeId} {
      allow read: if isUser(resource.data.userId);
    }

    match /noticePreferences/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && (hasRole('patient') || hasRole('therapist'))
        && written().keys().hasOnly(['reminderDay', 'reminderSoon', 'message', 'taskReminder', 'lowAvailability', 'mail'])
        && written().values().hasOnly([true, false]);
    }

    match /rooms/{roomName}/signals/{signalId} {
      function room() {
        return get(/databases/$(database)/documents/rooms/$(roomName)).data;
      }

      allow read: if receivesIn(room());
      allow create: if sendsIn(room())
        && request.time.toMillis() < room().closesAt
        && !room().get('full', false)
        && hasExactly(written(), ['senderId', 'sealed', 'sentAt'])
        && isUser(written().senderId)
        && isEnvelope(written().sealed, 7000)
        && written().sentAt == request.time;
    }

    // It holds the therapist's pay and every open case, so its patient reads a copy without them.
    match /payments/{paymentId} {
      allow read: if isUser(resource.data.therapistId);
    }

    match /patientPayments/{paymentId} {
      allow read: if isUser(resource.data.patientId);
    }

    match /savedCards/{patientId} {
      allow get: if isUser(patientId);
    }

    match /earnings/{earningsId} {
      allow read: if isUser(resource.data.therapistId);
    }

    match /payouts/{payoutId} {
      allow read: if isUser(resource.data.therapistId);
    }

    // Keys are only ever added: what an old one sealed must stay readable.
    function addsOneKey(most, pattern) {
      let before = resource == null ? [] : resource.data.keys;
      let added = written().keys[before.size()];
      return hasExactly(written(), ['keys'])
        && before.size() < most
        && written().keys == before.concat([added])
        && added.matches(pattern);
    }

    match /publicKeys/{userId} {
      allow get: if signedIn();
      allow create, update: if isUser(userId) && isOpen() && addsOneKey(100, '[A-Za-z0-9+/]{43}=');
    }

    match /carriedKeys/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isOpen()
        && addsOneKey(500, '[0-9]{1,3}[.][0-9a-f]{1,16}[.][A-Za-z0-9+/=]{1,200}');
    }

    // The id is the owner's, then the other person's.
    match /knownKeys/{id} {
      allow get: if isUser(id.split('_')[0]);
      allow create, update: if isOpen()
        && id == request.auth.uid + '_' + id.split('_')[1]
        && written().key in get(/databases/$(database)/documents/publicKeys/$(id.split('_')[1])).data['keys']
        && hasExactly(written(), ['key', 'sealed'])
        && isEnvelope(written().sealed, 0);
    }

    // A purged account's phones can no longer sign in, and must still learn of it.
    match /purgedAccounts/{userId} {
      allow get: if true;
    }

    // A character takes at most six bytes of JSON, and so eight of base64.
    function isEnvelope(value, characters) {
      return isText(value, 1, characters * 8 + 1000)
        && value.matches('[0-9]+[.][0-9a-f-]+[.][A-Za-z0-9+/=]+');
    }

    function hasStorageLeft() {
      return !get(/databases/$(database)/documents/users/$(request.auth.uid)).data.get('storageFull', false);
    }

    function statesEnvelopeSize(characters) {
      return isEnvelope(written().sealed, characters)
        && written()['size'] == written().sealed.size();
    }

    function holdsEnvelope(characters) {
      return statesEnvelopeSize(characters) && hasStorageLeft();
    }

    // Other phones find a change by the server's time of it.
    function isRevision(ownerFields) {
      return written().changedAt == request.time
        && written().revisions is list && written().revisions.size() <= 50
        && isText(written().revisions.join(''), 1, 2000)
        && (resource == null || !written().diff(resource.data).affectedKeys().hasAny(ownerFields));
    }

    function isSealedItemWith(optionalFields, ownerFields, characters) {
      let fields = ownerFields.concat(['at', 'updatedAt', 'changedAt', 'revisions', 'sealed', 'size']);
      return written().keys().hasAll(fields) && written().keys().hasOnly(fields.concat(optionalFields))
        && written().at is int && written().updatedAt is int
        && isText(written().get('copyOf', ''), 0, 128)
        && isRevision(ownerFields)
        && holdsEnvelope(characters);
    }

    function isSealedItem(ownerFields, characters) {
      return isSealedItemWith(['copyOf'], ownerFields, characters);
    }

    // An item is deleted by updating it to this, which tells the phones that hold a copy.
    function isDeletionMark(ownerFields) {
      return hasExactly(written(), ownerFields.concat(['changedAt', 'revisions', 'size']))
        && written()['size'] == 0
        && isRevision(ownerFields);
    }

    function hasImmutableFields(ownerFields) {
      return hasExactly(written(), ownerFields.concat(['sentAt', 'sealed', 'size']))
        && written().sentAt == request.time;
    }

    function isImmutableItem(ownerFields, characters) {
      return hasImmutableFields(ownerFields) && holdsEnvelope(characters);
    }

    // The offline queue looks for a document before it writes one.
    function isAbsentOrOwn(ownerField) {
      return signedIn() && (resource == null || isUser(resource.data[ownerField]));
    }

    function writesOwn(role) {
      return isAbsentOrOwn(role + 'Id') && isUser(written()[role + 'Id']) && hasRole(role);
    }

    match /journalEntries/{entryId} {
      allow get: if isAbsentOrOwn('patientId');
      allow list: if isUser(resource.data.patientId);
      allow update: if writesOwn('patient') && isDeletionMark(['patientId']);
      allow create, update: if writesOwn('patient') && isSealedItem(['patientId'], 5000);
    }

    match /assistantMessages/{messageId} {
      allow get: if isAbsentOrOwn('patientId');
      allow list: if isUser(resource.data.patientId);
      allow update: if writesOwn('patient') && isDeletionMark(['patientId']);
      allow create: if writesOwn('patient') && isSealedItem(['patientId'], 5000);
    }

    match /safetyPlans/{planId} {
      allow get: if isAbsentOrOwn('patientId');
      allow list: if isUser(resource.data.patientId);
      allow update: if writesOwn('patient') && isDeletionMark(['patientId']);
      allow create, update: if writesOwn('patient') && isSealedItem(['patientId'], 5000);
    }

    // What is shared has its thread's id, which anyone can guess. So a get asks the thread, and tells a stranger nothing.
    function threadAt(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    function inOpenThread(thread) {
      return sendsIn(thread) && !thread.keys().hasAny(['endedAt', 'blockedAt'])
        && thread.get('closedBy', []) == [];
    }

    // A share lasts only while its thread is open. A therapist's list has to name the patient.
    function readsShare(pair) {
      return isUser(pair.patientId)
        || (isUser(pair.therapistId) && inOpenThread(threadAt(pair.therapistId + '_' + pair.patientId)));
    }

    function sharesIn(thread) {
      return writesOwn('patient')
        && isSealedItem(['therapistId', 'patientId'], 500)
        && written().patientId == thread.patientId && written().therapistId == thread.therapistId
        && inOpenThread(thread);
    }

    match /emergencyDetails/{threadId} {
      allow get: if readsShare(threadAt(threadId));
      allow list: if readsShare(resource.data);
      allow delete: if isUser(threadAt(threadId).patientId) && isOpen();
      allow create, update: if sharesIn(threadAt(threadId));
    }

    match /moodSummaries/{threadId} {
      allow get: if readsShare(threadAt(threadId));
      allow list: if readsShare(resource.data);
      allow delete: if isUser(threadAt(threadId).patientId) && isOpen();
      allow create, update: if sharesIn(threadAt(threadId));
    }

    match /clinicalNotes/{noteId} {
      // A signed or filed entry is never changed or deleted, even by its author.
      function writesUnlocked() {
        return writesOwn('therapist') && (resource == null || !('lockedAt' in resource.data));
      }

      allow get: if isAbsentOrOwn('therapistId');
      allow list: if isUser(resource.data.therapistId);
      allow update: if writesUnlocked() && isDeletionMark(['therapistId', 'patientId']);
      allow create, update: if writesUnlocked()
        && isSealedItemWith(['copyOf', 'lockedAt'], ['therapistId', 'patientId'], 60000)
        && written().get('lockedAt', request.time) == request.time
        && exists(/databases/$(database)/documents/threads/$(request.auth.uid + '_' + written().patientId));
    }

    match /noteTemplates/{templateId} {
      allow get: if isAbsentOrOwn('therapistId');
      allow list: if isUser(resource.data.therapistId);
      allow update: if writesOwn('therapist') && isDeletionMark(['therapistId']);
      allow create, update: if writesOwn('therapist') && isSealedItem(['therapistId'], 20000);
    }

    match /taskLibrary/{itemId} {
      allow get: if isAbsentOrOwn('therapistId');
      allow list: if isUser(resource.data.therapistId);
      allow update: if writesOwn('therapist') && isDeletionMark(['therapistId']);
      allow create, update: if writesOwn('therapist') && isSealedItem(['therapistId'], 4000);
    }

    // A file's name, type and key are in the envelope of whatever carries it.
    match /files/{fileId} {
      function path() {
        return /databases/$(database)/documents/files/$(fileId);
      }

      // The characters of a whole chunk. The last may be shorter.
      function chunkLength() {
        return 175079;
      }

      function uploads(file) {
        return isUser(file.ownerId)
          && (file.threadId == null ? hasRole('therapist') : inOpenThread(threadAt(file.threadId)));
      }

      function addsChunk() {
        return changesOnly(['chunks', 'changedAt'])
          && written().chunks == resource.data.chunks + 1
          && existsAfter(/databases/$(database)/documents/files/$(fileId)/fileChunks/$(string(resource.data.chunks)));
      }

      function countsUse() {
        return changesOnly(['uses', 'changedAt'])
          && written().uses in [resource.data.uses - 1, resource.data.uses + 1]
          && written().uses is int && written().uses >= 0
          && written().chunks * chunkLength() >= written()['size'];
      }

      allow get: if isAbsentOrOwn('ownerId');
      allow create: if hasExactly(written(), ['ownerId', 'threadId', 'size', 'chunks', 'uses', 'changedAt'])
        && uploads(written()) && hasStorageLeft()
        && written()['size'] is int && written()['size'] > 0 && written()['size'] <= 14007212
        && written().chunks == 0 && written().uses == 0
        && written().changedAt == request.time;
      allow update: if isUser(resource.data.ownerId) && isOpen()
        && written().changedAt == request.time
        && (countsUse() || addsChunk());

      match /fileChunks/{index} {
        function reads(file) {
          return isUser(file.ownerId)
            || (file.uses > 0 && file.threadId != null && receivesIn(threadAt(file.threadId)));
        }

        // In order, and within the size that counted toward the allowance.
        function comesNextIn(file) {
          return uploads(file)
            && index == string(file.chunks)
            && getAfter(path()).data.chunks == file.chunks + 1
            && isText(written().sealed, 1, chunkLength())
            && file.chunks * chunkLength() + written().sealed.size() <= file['size'];
        }

        allow get: if reads(get(path()).data);
        allow create: if hasExactly(written(), ['sealed']) && comesNextIn(get(path()).data);
      }
    }

    // Blank forms. A version never changes, so it proves what its patients were offered.
    match /intakeOffers/{offerId} {
      function isConsentText(language) {
        return isText(written().consent.get(language, ''), 0, 20000);
      }

      allow list: if isUser(resource.data.therapistId)
        || isUser(threadAt(resource.data.therapistId + '_' + request.auth.uid).patientId);
      allow create: if writesOwn('therapist') && hasStorageLeft()
        && hasExactly(written(), ['therapistId', 'version', 'consent', 'questions', 'publishedAt'])
        && written().version is int && written().version >= 1 && written().version <= 500
        && offerId == request.auth.uid + '_' + string(written().version)
        && written().consent.keys().hasOnly(['es', 'en', 'pt'])
        && isConsentText('es') && isConsentText('en') && isConsentText('pt')
        && isText(written().questions, 2, 12000)
        && written().publishedAt == request.time;
    }

    match /threads/{threadId} {
      // A suspended therapist reads it too, since it leads to their own notes.
      allow read: if isParty(resource.data);

      match /messages/{messageId} {
        allow read: if receivesIn(threadAt(threadId));
        allow create: if inOpenThread(threadAt(threadId))
          && isUser(written().senderId)
          && isImmutableItem(['senderId'], 4000);
      }

      match /submissions/{submissionId} {
        // Consent can be withdrawn in a closed thread too, in an envelope too small for any form.
        function isWithdrawal() {
          return isUser(threadAt(threadId).patientId) && isOpen() && written()['size'] <= 200;
        }

        // A full account can withdraw too. No real thread nears this count, which keeps that from being free storage.
        function mayWithdraw() {
          return isWithdrawal()
            && (hasStorageLeft() || threadAt(threadId).get(['activity', 'submissions'], 0) < 1000);
        }

        allow read: if receivesIn(threadAt(threadId));
        allow create: if isUser(written().senderId)
          && hasImmutableFields(['senderId']) && statesEnvelopeSize(55000)
          && (mayWithdraw() || (inOpenThread(threadAt(threadId)) && hasStorageLeft()));
      }

      function sendsAs(side, characters) {
        return inOpenThread(threadAt(threadId)) && isUser(threadAt(threadId)[side])
          && isUser(written().senderId)
          && isImmutableItem(['senderId'], characters);
      }

      match /tasks/{versionId} {
        allow read: if receivesIn(threadAt(threadId));
        allow create: if sendsAs('therapistId', 4000);
      }

      match /taskAnswers/{answerId} {
        allow read: if receivesIn(threadAt(threadId));
        allow create: if sendsAs('patientId', 7000);
      }

      match /readMarkers/{userId} {
        allow read: if receivesIn(threadAt(threadId));
        allow create, update: if isUser(userId) && isOpen() && receivesIn(threadAt(threadId))
          && hasExactly(written(), ['readUpTo', 'unopened'])
          && written().unopened is list && written().unopened.size() <= 200
          && isText(written().unopened.join(''), 0, 10000)
          && written().readUpTo is int
          && (resource == null || written().readUpTo >= resource.data.readUpTo)
          && written().readUpTo <= request.time.toMillis();
      }
    }

    match /carePlans/{planId} {
      allow read: if isParty(resource.data);
    }

    match /waitingList/{entryId} {
      allow read: if isUser(resource.data.patientId);
    }

    match /bookings/{bookingId} {
      allow read: if isParty(resource.data);
    }
  }
}
