import type { NewAttachment } from '@fam/domain/attachments/attachment';
import { LIMITS } from '@fam/domain/limits';
import { Refusal } from '@fam/domain/refusal';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { discardCopy } from '../files/cached-copy';

export type PhotoSource = 'camera' | 'library';

// The longest side, in pixels. A photo this size still shows the small print of a rating plate.
const PHOTO_SIDE = 1600;
const THUMBNAIL_SIDE = 256;

async function jpegWithin(longestSide: number, { uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    context.resize(width >= height ? { width: longestSide } : { height: longestSide });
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
async function downsize(picked: ImagePicker.ImagePickerAsset): Promise<NewAttachment> {
  const fileName = picked.fileName ?? 'Photo';
  const stem = fileName.replace(/\.\w+$/, '').slice(0, LIMITS.nameLength - '.jpg'.length);
  try {
    const photo = await jpegWithin(PHOTO_SIDE, picked);
    const thumbnail = await jpegWithin(THUMBNAIL_SIDE, photo).finally(() => discardCopy(photo.uri));
    discardCopy(thumbnail.uri);
    return { name: `${stem}.jpg`, data: photo.base64 ?? '', thumbnail: thumbnail.base64 };
  } catch {
    throw new Refusal('invalid', `${fileName} is not a picture that this device can read.`);
  }
}

async function launch(source: PhotoSource, selectionLimit: number) {
  if (source === 'library') {
    const options = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit };
    return ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', ...options });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw new Refusal(
      'forbidden',
      "The camera is not allowed. Allow it in this device's settings, or choose a photo.",
    );
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType.back });
}

/** What the user takes or chooses, downsized one at a time, so that only one large picture is in memory. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
  onPhoto: (photo: NewAttachment, index: number) => Promise<void>,
): Promise<void> {
  const picked = (await launch(source, most)).assets ?? [];
  try {
    for (const [index, original] of picked.entries()) await onPhoto(await downsize(original), index);
  } finally {
    for (const { uri } of picked) discardCopy(uri);
  }
}
