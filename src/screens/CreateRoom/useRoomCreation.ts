import { useState } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import { useCreateRoomMutation } from '@/api/rooms';
import { useUploadPhotoMutation } from '@/api/seeds';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useOpenerResult } from '@/hooks/useOpenerResult';

import { buildRoomRequest, type RoomForm } from './roomForm';

interface RoomCreation {
  phase: 'idle' | 'uploading' | 'creating' | 'composing';
  uploadFraction: number;
  createRoom(form: RoomForm): Promise<void>;
}

/** Uploads the photo, creates the room and waits for its opener. Any failure returns to `idle`. */
export function useRoomCreation(
  previousRoomId: string | undefined,
  onOpen: (roomId: string) => void,
): RoomCreation {
  const [uploadFraction, setUploadFraction] = useState(0);
  const upload = useUploadPhotoMutation(setUploadFraction);
  const creation = useCreateRoomMutation();
  const { getKey, resetKey } = useIdempotencyKey();

  useOpenerResult(creation.data?.id, { onOpen, onFailure: creation.reset });

  async function getSeedMediaId({ seedType, photo }: RoomForm): Promise<string | undefined> {
    if (seedType !== 'photo' || !photo) return undefined;
    // A retry reuses the upload, which keeps the request body and its idempotency key the same.
    if (upload.isSuccess && upload.variables.uri === photo.uri) return upload.data.id;
    return (await upload.mutateAsync(photo)).id;
  }

  async function createRoom(form: RoomForm): Promise<void> {
    try {
      const seedMediaId = await getSeedMediaId(form);
      const body = { ...buildRoomRequest(form), seedMediaId, previousRoomId };
      await creation.mutateAsync({ body, idempotencyKey: getKey(body) });
      resetKey();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function getPhase(): RoomCreation['phase'] {
    if (upload.isPending) return 'uploading';
    if (creation.isPending) return 'creating';
    return creation.isSuccess ? 'composing' : 'idle';
  }

  return { phase: getPhase(), uploadFraction, createRoom };
}
