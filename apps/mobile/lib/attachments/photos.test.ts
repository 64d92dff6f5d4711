import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { type PhotoSource, pickPhotos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// A picture here is a file that holds its size, such as `1600x1200`.
let files = 0;
function picture(width: number, height: number) {
  const file = new File(Paths.cache, `${++files}.jpg`);
  file.write(`${width}x${height}`);
  return { uri: file.uri, width, height, base64: `${width}x${height}` };
}

jest.mocked(ImageManipulator.manipulate).mockImplementation((uri: string): any => {
  const [width, height] = new File(uri).textSync().split('x').map(Number);
  let scale = 1;
  return {
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    release() {},
    async renderAsync() {
      if (!width) throw new Error('Could not load the image');
      return {
        release() {},
        saveAsync: async () => picture(Math.round(width * scale), Math.round(height * scale)),
      };
    },
  };
});

const photos = [];
const pick = (source: PhotoSource, assets) => {
  photos.length = 0;
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  jest.mocked(launch).mockResolvedValue({ canceled: !assets, assets });
  return pickPhotos(source, 5, async (photo) => void photos.push(photo));
};

afterEach(() => expect(Paths.cache.list()).toEqual([]));

test("a camera's photo is downsized along its longest side, with a thumbnail", async () => {
  await pick('camera', [picture(3024, 4032)]);
  expect(photos).toEqual([{ name: 'Photo.jpg', data: '1200x1600', thumbnail: '192x256' }]);
});

test('chosen photos keep their order and names, and a small one is not enlarged', async () => {
  await pick('library', [
    { ...picture(4000, 2000), fileName: 'IMG_1.HEIC' },
    { ...picture(200, 100), fileName: 'plate.png' },
  ]);
  expect(photos).toEqual([
    { name: 'IMG_1.jpg', data: '1600x800', thumbnail: '256x128' },
    { name: 'plate.jpg', data: '200x100', thumbnail: '200x100' },
  ]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 5 }),
  );
});

test('an unreadable picture is named, and those before it are kept', async () => {
  const assets = [picture(200, 100), { ...picture(0, 0), fileName: 'scan.tiff' }, picture(200, 100)];
  await expect(pick('library', assets)).rejects.toThrow('scan.tiff is not a picture');
  expect(photos).toHaveLength(1);
});

test('cancelling adds nothing, and a refused camera says what to do', async () => {
  await pick('camera', null);
  expect(photos).toEqual([]);
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as any);
  await expect(pick('camera', null)).rejects.toThrow("Allow it in this device's settings");
});
