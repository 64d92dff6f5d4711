import type { NewAttachment } from '@fam/domain/attachments/attachment';
import { LIMITS } from '@fam/domain/limits';
import { Refusal } from '@fam/domain/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

// The longest side, in pixels. A photo this size still shows the small print of a rating plate.
const PHOTO_SIDE = 1600;
const THUMBNAIL_SIDE = 256;

async function jpegWithin(uri: string, longestSide: number, size: { width: number; height: number }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(size.width, size.height) > longestSide)
    context.resize(size.width >= size.height ? { width: longestSide } : { height: longestSide });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75, base64: true });
  } finally {
    // A camera's bitmap takes tens of megabytes, too much to leave to the garbage collector.
    image.release();
    context.release();
  }
}

/** Encoding the photo anew also drops its metadata, such as where it was taken. */
export async function downsize(picked: ImagePicker.ImagePickerAsset): Promise<NewAttachment> {
  const stem = (picked.fileName ?? 'Photo').replace(/\.\w+$/, '').slice(0, LIMITS.nameLength - 4);
  try {
    const photo = await jpegWithin(picked.uri, PHOTO_SIDE, picked);
    const thumbnail = await jpegWithin(photo.uri, THUMBNAIL_SIDE, photo);
    return { name: `${stem}.jpg`, data: photo.base64 ?? '', thumbnail: thumbnail.base64 };
  } catch {
    throw new Refusal(
      'invalid',
      `${picked.fileName ?? 'The photo'} is not a picture that this device can read.`,
    );
  }
}

/** What the user took or chose; nothing if they cancelled. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<ImagePicker.ImagePickerAsset[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: most };
    return (await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', ...options })).assets ?? [];
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new Refusal(
      'forbidden',
      "The camera is not allowed. Allow it in this device's settings, or choose a photo.",
    );
  const options = { cameraType: ImagePicker.CameraType.back };
  return (await ImagePicker.launchCameraAsync({ mediaTypes: 'images', ...options })).assets ?? [];
}
