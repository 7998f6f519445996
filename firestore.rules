rules_version = '2';

// A path or an operation without an `allow` is denied. Cloud Functions and the office tool use the
// Admin SDK, which these rules do not apply to.
service cloud.firestore {
  match /databases/{database}/documents {

    // The caller

    function getCallerMemberId() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.memberId;
    }

    // The office unlinks an account by clearing `authUid`, which leaves `accounts/{uid}` stale.
    function isLinked() {
      return request.auth != null
        && get(/databases/$(database)/documents/members/$(getCallerMemberId())).data.authUid
          == request.auth.uid;
    }

    function isMember(memberId) {
      return isLinked() && memberId == getCallerMemberId();
    }

    function isOwnerOrRider(horse) {
      return isLinked()
        && (horse.ownerMemberId == getCallerMemberId()
          || getCallerMemberId() in horse.riderMemberIds);
    }

    // Field validation. It repeats domain/profile-form.ts and domain/vaccination-form.ts.

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // An update validates only changed fields, so an invalid office value blocks no other edit.
    function isUnchanged(field) {
      return !(field in getChangedFields());
    }

    function getNewValue(field) {
      return request.resource.data.get(field, null);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isRequiredText(value) {
      return isText(value, 200) && value.trim() != '';
    }

    function matchesPattern(value, pattern) {
      return isText(value, 200) && value.matches(pattern);
    }

    function isNotesUpdate() {
      return getChangedFields().hasOnly(['notes']) && isOptionalText(getNewValue('notes'), 2000);
    }

    // Members

    match /accounts/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }

    match /members/{memberId} {
      function isEmail(value) {
        return matchesPattern(value, "[\\w'%+-]+([.][\\w'%+-]+)*@([A-Za-z0-9À-ÿ-]+[.])+[A-Za-z]{2,}");
      }

      function isOptionalPhone(value) {
        return value == null || matchesPattern(value, '[0-9 +]*');
      }

      function isProfileUpdate() {
        return getChangedFields()
            .hasOnly(['street', 'zip', 'city', 'phone', 'email', 'club', 'updatedAt'])
          && (isUnchanged('street') || isRequiredText(getNewValue('street')))
          && (isUnchanged('zip') || matchesPattern(getNewValue('zip'), '[0-9]{5}'))
          && (isUnchanged('city') || isRequiredText(getNewValue('city')))
          && (isUnchanged('phone') || isOptionalPhone(getNewValue('phone')))
          && (isUnchanged('email') || isEmail(getNewValue('email')))
          && (isUnchanged('club') || isOptionalText(getNewValue('club'), 200))
          && (isUnchanged('updatedAt') || getNewValue('updatedAt') == request.time);
      }

      allow get: if isMember(memberId);
      allow update: if isMember(memberId) && isProfileUpdate();
    }

    match /badges/{badgeId} {
      allow read: if isMember(resource.data.memberId);
    }

    match /achievements/{achievementId} {
      allow read: if isMember(resource.data.memberId);
    }

    // Animals

    match /dogs/{dogId} {
      allow read: if isMember(resource.data.ownerMemberId);
    }

    match /horses/{horseId} {
      function getHorse() {
        return get(/databases/$(database)/documents/horses/$(horseId)).data;
      }

      allow read: if isOwnerOrRider(resource.data);
      allow update: if isMember(resource.data.ownerMemberId) && isNotesUpdate();

      match /medals/{medalId} {
        allow read: if isOwnerOrRider(getHorse());
      }

      match /vaccinations/{vaccinationId} {
        function isVaccine(value) {
          return value in ['influenza', 'tetanus', 'herpes', 'other'];
        }

        // Fails for a date that does not exist, such as 31 February.
        function parseDate(value) {
          return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
        }

        // A calendar date starts up to 14 hours before it starts in UTC.
        function isDoseDate(value) {
          return matchesPattern(value, '[0-9]{4}-[0-9]{2}-[0-9]{2}')
            && parseDate(value) <= request.time + duration.value(14, 'h')
            && value >= getHorse().birthDate;
        }

        function isNewVaccination() {
          return request.resource.data.keys()
              .hasOnly(['horseId', 'vaccine', 'date', 'vet', 'createdBy'])
            && getNewValue('createdBy') == getCallerMemberId()
            && getNewValue('horseId') in [horseId, null]
            && isVaccine(getNewValue('vaccine'))
            && isDoseDate(getNewValue('date'))
            && isOptionalText(getNewValue('vet'), 200);
        }

        function isVaccinationUpdate() {
          return getChangedFields().hasOnly(['horseId', 'vaccine', 'date', 'vet'])
            && (isUnchanged('horseId') || getNewValue('horseId') in [horseId, null])
            && (isUnchanged('vaccine') || isVaccine(getNewValue('vaccine')))
            && (isUnchanged('date') || isDoseDate(getNewValue('date')))
            && (isUnchanged('vet') || isOptionalText(getNewValue('vet'), 200));
        }

        function isAuthor() {
          return isOwnerOrRider(getHorse()) && resource.data.createdBy == getCallerMemberId();
        }

        allow read: if isOwnerOrRider(getHorse());
        allow create: if isOwnerOrRider(getHorse()) && isNewVaccination();
        allow update: if isAuthor() && isVaccinationUpdate();
        allow delete: if isAuthor();
      }
    }

    // Tournaments

    match /regions/{regionId} {
      allow read: if isLinked();
    }

    match /tournaments/{tournamentId} {
      allow read: if isLinked();

      match /classes/{classId} {
        allow read: if isLinked();
      }
    }

    match /starterCounts/{tournamentId} {
      allow read: if isLinked();
    }

    // The device generates entry and ride ids, and has to learn that the server lacks one.

    match /entries/{entryId} {
      allow get: if resource == null && isLinked();
      allow read: if isMember(resource.data.memberId);
    }

    match /rides/{rideId} {
      allow get: if resource == null && isLinked();
      allow read: if isMember(resource.data.memberId);
      allow update: if isMember(resource.data.memberId) && isNotesUpdate();

      match /track/{trackId} {
        allow read: if isMember(get(/databases/$(database)/documents/rides/$(rideId)).data.memberId);
      }
    }

    // Documents

    match /documents/{documentId} {
      allow read: if resource.data.public == true || isLinked();

      match /pageText/{chunkId} {
        allow read: if get(/databases/$(database)/documents/documents/$(documentId)).data.public == true
          || isLinked();
      }
    }
  }
}
