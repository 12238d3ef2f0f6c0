export * from './launchApp';
export * from './actions';
