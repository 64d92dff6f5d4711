export const CameraView = 'CameraView';
export const useCameraPermissions = () => [{ granted: true, canAskAgain: true }, jest.fn()];
