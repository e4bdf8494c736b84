let mediaOrigin = '';

export function setMediaOrigin(apiUrl: string): void {
  mediaOrigin = apiUrl;
}

/** Turns a media path from an API response, such as `/media/abc.jpg`, into an absolute URL. */
export function resolveMediaUrl(path: string): string {
  return `${mediaOrigin}${path}`;
}
