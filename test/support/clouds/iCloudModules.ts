// Imported first, this puts the double in place of each native module that iCloud needs.
jest.mock('react-native-cloud-storage', () => jest.requireActual('./iCloudDouble'));
jest.mock('expo-network', () => jest.requireActual('./iCloudDouble'));
jest.mock('../../../modules/icloud-uploads/uploadState', () =>
  jest.requireActual('./iCloudDouble'),
);
