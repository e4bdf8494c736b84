import { File, UploadType } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

export interface Photo {
  uri: string;
  mimeType?: string;
  byteCount?: number;
}

export interface PhotoUpload {
  url: string;
  fieldName: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
}

export interface PhotoService {
  /** Resolves to whether the photo library may be read. */
  requestPermission(): Promise<boolean>;
  /** Resolves to `null` if the user cancels. */
  pickPhoto(): Promise<Photo | null>;
  /** Sends a multipart POST request. `fetch` cannot report upload progress. */
  uploadPhoto(photo: Photo, upload: PhotoUpload): Promise<Response>;
}

const JPEG_QUALITY = 0.85;

export const devicePhotos: PhotoService = {
  async requestPermission() {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted;
  },

  async pickPhoto() {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, mimeType: asset.mimeType, byteCount: asset.fileSize } : null;
  },

  async uploadPhoto(photo, { url, fieldName, headers, onProgress }) {
    const result = await new File(photo.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session waits for connectivity instead of failing.
      sessionType: 'foreground',
      mimeType: photo.mimeType,
      fieldName,
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(result.body, { status: result.status, headers: result.headers });
  },
};
