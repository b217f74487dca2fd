export * from './exportData.js';
export * from './importData.js';
