import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, RowGroup, SectionHeader, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import { NotificationSwitch } from '@/screens/Notifications/NotificationSwitch';
import { useThemeStore } from '@/theme';

const THEME_OPTIONS = [
  { value: 'dark', icon: 'moon-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'system', icon: 'phone-portrait-outline' },
] as const;

const LEGAL_LINKS = [
  { document: 'rules', icon: 'people-outline' },
  { document: 'terms', icon: 'document-text-outline' },
  { document: 'privacy', icon: 'shield-checkmark-outline' },
  { document: 'credits', icon: 'code-slash-outline' },
] as const;

/** The settings that the server stores. */
export function UserSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="heart-outline"
          title={t('profile.favorites')}
          onPress={() => navigation.navigate('Favorites')}
        />
        <ListRow
          icon="ban-outline"
          title={t('profile.blocked.title')}
          onPress={() => navigation.navigate('BlockedWriters')}
        />
      </RowGroup>

      <SectionHeader title={t('profile.sections.notifications')} />
      <RowGroup>
        <NotificationSwitch flag="notifyOnReveal" icon="musical-notes-outline" />
        <NotificationSwitch flag="notifyOnTurn" icon="create-outline" />
      </RowGroup>
    </>
  );
}

/** The settings and documents that need no server. */
export function AppSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preference, setPreference } = useThemeStore();

  return (
    <>
      <SectionHeader title={t('profile.sections.appearance')} />
      <SegmentedControl
        accessibilityLabel={t('profile.sections.appearance')}
        options={THEME_OPTIONS.map((option) => ({
          ...option,
          label: t(`profile.themes.${option.value}`),
        }))}
        value={preference}
        onChange={setPreference}
      />

      <SectionHeader title={t('profile.sections.about')} />
      <RowGroup>
        {LEGAL_LINKS.map(({ document, icon }) => (
          <ListRow
            key={document}
            icon={icon}
            title={t(`legal.titles.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </RowGroup>
    </>
  );
}
