import type { ReactNode } from 'react';

import { useIsLargeText } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface TabHeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Shows only its icon with large text, where the label would wrap the fixed header. */
export function TabHeaderButton({ label, ...props }: TabHeaderButtonProps): ReactNode {
  const isLargeText = useIsLargeText();

  if (isLargeText) return <IconButton variant="round" accessibilityLabel={label} {...props} />;
  return <Button variant="secondary" size="small" label={label} {...props} />;
}
