import * as DocumentPicker from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FileService, PickResult } from '../services.ts';

const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

/** The iOS picker returns HEIC, which the server cannot decode. */
async function convertToJpeg({ assets }: ImagePicker.ImagePickerResult): Promise<PickResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'canceled' };

  // Downsampling while decoding keeps a 48-megapixel photo out of memory.
  const context = ImageManipulator.manipulate(asset.uri, { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The garbage collector does not see the native bitmaps' size.
  context.release();
  image.release();
  return { status: 'picked', file: { uri, name: 'photo.jpg', mimeType: 'image/jpeg' } };
}

async function takePhoto(): Promise<PickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'permissionDenied' };
  return convertToJpeg(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

async function pickLibraryPhoto(): Promise<PickResult> {
  return convertToJpeg(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
}

async function pickPdf(): Promise<PickResult> {
  const asset = (await DocumentPicker.getDocumentAsync({ type: 'application/pdf' })).assets?.[0];
  if (!asset) return { status: 'canceled' };
  return { status: 'picked', file: { uri: asset.uri, name: asset.name, mimeType: 'application/pdf' } };
}

const PICKERS = { camera: takePhoto, library: pickLibraryPhoto, document: pickPdf };

export const files: FileService = {
  pickFile: (source) => PICKERS[source](),
  uploadFile: ({ url, token, file, purpose, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: { purpose },
      headers: { authorization: `Bearer ${token}` },
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
