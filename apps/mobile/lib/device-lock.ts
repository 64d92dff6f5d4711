import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Whether the device has biometrics or a passcode to ask for. */
export const deviceHasLock = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for biometrics, with the device's passcode as the way round them. */
export const proveOwner = async (promptMessage: string): Promise<boolean> =>
  (await authenticateAsync({ promptMessage })).success;
