import { File } from 'expo-file-system';

// Pickers and the image manipulator hand over copies in the app's cache, which is not encrypted.

export const readCopy = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const discardCopy = (uri: string) => new File(uri).delete();
