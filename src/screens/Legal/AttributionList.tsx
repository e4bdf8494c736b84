import { openURL } from 'expo-linking';
import { Fragment, type ReactNode } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import { Icon, ListRow, RowGroup, SectionHeader } from '@/components';
import { useTranslation } from '@/i18n';

import { ATTRIBUTION_GROUPS } from './attributions';

export function AttributionList(): ReactNode {
  const { t } = useTranslation();
  return ATTRIBUTION_GROUPS.map(({ id, attributions }) => (
    <Fragment key={id}>
      <SectionHeader title={t(`legal.creditGroups.${id}`)} />
      <RowGroup>
        {attributions.map(({ name, credit, license, url }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={`${credit} · ${license}`}
            trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => void openURL(url).catch(showErrorToast)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
