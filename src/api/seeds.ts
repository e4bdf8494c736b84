import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Photo } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';

import { useApi, useBackend } from './BackendContext';
import { unwrapResponse } from './client';
import { ApiError, createResponseError } from './failure';
import { createQueryKey } from './queryKeys';
import type { operations } from './schema';
import { sendAuthorized } from './transport';

type UploadedPhoto = operations['uploadPhoto']['responses'][201]['content']['application/json'];

export function useHeadlinesQuery(): UseQueryResult<string[]> {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('headlines'),
    queryFn: () => unwrapResponse(api.GET('/headlines')),
    select: (page) => page.items,
  });
}

export function useNarratorPromptMutation(): UseMutationResult<{ text: string }, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapResponse(api.GET('/prompts/random')) });
}

export function useUploadPhotoMutation(
  onProgress: (fraction: number) => void,
): UseMutationResult<UploadedPhoto, Error, Photo> {
  const { apiUrl, photos } = useServices();
  const { session } = useBackend();

  async function sendPhoto(photo: Photo, authorization: string): Promise<Response> {
    const headers = { Authorization: authorization };
    try {
      const url = `${apiUrl}/media`;
      return await photos.uploadPhoto(photo, { url, fieldName: 'file', headers, onProgress });
    } catch {
      throw new ApiError({ kind: 'network' });
    }
  }

  return useMutation({
    async mutationFn(photo) {
      onProgress(0);
      const response = await sendAuthorized(session, (header) => sendPhoto(photo, header));
      const body = await response.json();
      if (!response.ok) throw createResponseError(response.status, body);
      return body;
    },
  });
}
