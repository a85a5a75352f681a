rules_version = '2';

// The functions write files, and hand out short-lived signed URLs to read them.
service firebase.storage {
  match /b/{bucket}/o {
    match /{file=**} {
      allow read, write: if false;
    }
  }
}
