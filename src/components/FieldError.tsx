import type { ReactNode } from 'react';

import { useAnnouncement } from './announceMessage';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  );
}
