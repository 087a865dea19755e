// Only Android draws its widget with the app's own JavaScript; see `register.android.js`.
export {};
