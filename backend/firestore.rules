rules_version = '2';

// The app reads and writes only through the functions, which check the owner and the role.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
