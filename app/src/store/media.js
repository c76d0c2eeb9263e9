import { photoFormData } from '../services/photos';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 240_000;

export const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation({
      queryFn: async ({ uri, onProgress }, _api, _options, send) => {
        const data = await photoFormData(uri).catch(() => null);
        if (!data) return { error: { status: 400, code: 'photo_missing' } };
        return send({
          url: '/media',
          method: 'POST',
          data,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress:
            onProgress && (event => onProgress(event.progress ?? 0)),
        });
      },
    }),
  }),
});
