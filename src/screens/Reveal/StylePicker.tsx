import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { IconTile, PressableScale, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, getPastelColor, radii, spacing, useIsLargeText } from '@/theme';

/** The server lists the styles; one that this release does not know gets `DEFAULT_ICON`. */
const ICONS: Record<string, IconName> = {
  chiptune: 'game-controller',
  country: 'bonfire',
  jazz: 'wine',
  lofi: 'cafe',
  metal: 'skull',
  orchestral: 'musical-notes',
  reggae: 'sunny',
  synthwave: 'car-sport',
};
const DEFAULT_ICON = 'disc';

interface StylePickerProps {
  remixStyles: Schemas['CreditCatalog']['remixStyles'];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

export function StylePicker({ remixStyles, selectedId, onSelect }: StylePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View role="radiogroup" accessibilityLabel={t('reveal.pro.stylesLabel')} style={styles.grid}>
        {remixStyles.map(({ id, name, description }, index) => {
          const isSelected = id === selectedId;
          return (
            <PressableScale
              key={id}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={name}
              accessibilityHint={description}
              onPress={() => onSelect(id)}
              style={[styles.tile, isLargeText && styles.fullWidth, isSelected && styles.selected]}
            >
              <IconTile
                icon={isSelected ? 'checkmark' : (ICONS[id] ?? DEFAULT_ICON)}
                backgroundColor={getPastelColor(index)}
                size={32}
              />
              <Text
                variant="bodyStrong"
                color={isSelected ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.name}
              >
                {name}
              </Text>
            </PressableScale>
          );
        })}
      </View>
      <Text variant="narratorSmall" align="center" style={styles.description}>
        {remixStyles.find(({ id }) => id === selectedId)?.description}
      </Text>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  name: { flex: 1 },
  // Two lines, so that the sheet keeps its height when the selection changes.
  description: { minHeight: 44 },
}));
