const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const getPermissionsAsync = jest.fn(granted);
export const requestPermissionsAsync = jest.fn(granted);
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
