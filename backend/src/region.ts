/** Where the functions run. Keep it the same as the location of the project's Firestore. */
export const REGION = 'europe-west1';
