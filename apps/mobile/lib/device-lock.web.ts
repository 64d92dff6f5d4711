// A page cannot ask for the device's passcode.
export const deviceHasLock = async (): Promise<boolean> => false;
export const proveOwner = async (): Promise<boolean> => false;
