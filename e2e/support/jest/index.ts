export * from '../../../dev/fakes/interceptors';
export * from '../builders';
export * from './launchApp';
