export * from './preferences.js';
export * from './profile.js';
