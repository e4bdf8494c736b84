import { t } from 'i18next';
import type { Control } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import type { Photo } from '@/services/photos';
import {
  CAP_RANGE,
  MAX_LINK_LENGTH,
  MAX_NEWS_TEXT_CODE_POINTS,
  MAX_PHOTO_BYTES,
  MAX_PROMPT_CODE_POINTS,
  VISIBLE_COUNT_RANGE,
} from '@rules/limits';
import { countCodePoints, hasVisibleContent, normalizeText } from '@rules/sentence';

/** Each seed type has its own text, so that switching between them loses nothing. */
export interface RoomForm {
  seedType: Schemas['SeedType'];
  prompt: string;
  photo: Photo | null;
  caption: string;
  news: string;
  cap: number;
  visibleCount: number;
  narratorOn: boolean;
  visibility: Schemas['Visibility'];
}

export interface RoomFieldProps {
  control: Control<RoomForm>;
  isDisabled: boolean;
}

export const INITIAL_ROOM_FORM: RoomForm = {
  seedType: 'prompt',
  prompt: '',
  photo: null,
  caption: '',
  news: '',
  cap: CAP_RANGE.initial,
  visibleCount: VISIBLE_COUNT_RANGE.initial,
  narratorOn: true,
  visibility: 'open',
};

/** Approximates the server's link detection, for the length limits only. */
const LINK = /\w\.\w+\//;

export function countCharacters(text: string): number {
  return countCodePoints(normalizeText(text));
}

// Each validator returns an error message, or `undefined` if the value is valid.

function validateLength(text: string, limit: number): string | undefined {
  return countCharacters(text) > limit ? t('createRoom.tooLong', { limit }) : undefined;
}

export function validatePrompt(prompt: string): string | undefined {
  if (!hasVisibleContent(prompt)) return t('createRoom.prompt.required');
  return validateLength(prompt, MAX_PROMPT_CODE_POINTS);
}

export function validateCaption(caption: string): string | undefined {
  return validateLength(caption, MAX_PROMPT_CODE_POINTS);
}

export function validatePhoto(photo: Photo | null): string | undefined {
  if (!photo) return t('createRoom.photo.required');
  return (photo.byteCount ?? 0) > MAX_PHOTO_BYTES ? t('errors.codes.PHOTO_TOO_LARGE') : undefined;
}

export function validateNews(news: string): string | undefined {
  if (!hasVisibleContent(news)) return t('createRoom.news.required');
  const words = news.split(/\s+/);
  if (words.some((word) => word.length > MAX_LINK_LENGTH)) return t('createRoom.news.linkTooLong');
  const text = words.filter((word) => !LINK.test(word)).join(' ');
  return validateLength(text, MAX_NEWS_TEXT_CODE_POINTS);
}

export function hasSeedInput({ prompt, photo, caption, news }: RoomForm): boolean {
  return photo !== null || hasVisibleContent(prompt + caption + news);
}

export function buildRoomRequest(form: RoomForm): Schemas['CreateRoomRequest'] {
  const { seedType, cap, visibleCount, narratorOn, visibility } = form;
  const seedText = { prompt: form.prompt, photo: form.caption, news: form.news }[seedType];
  return { seedType, seedText, cap, visibleCount, narratorOn, visibility };
}
