rules_version = '2';

// No client writes anything. An owner writes through the functions, which enforce the limits and
// alone set the tier, the trial date and any role.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId}/{document=**} {
      allow read: if request.auth != null && request.auth.uid == userId;
    }
  }
}
