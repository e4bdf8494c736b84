import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListRow, RowGroup, Stepper, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { CAP_RANGE, VISIBLE_COUNT_RANGE } from '@rules/limits';

import type { RoomFieldProps } from './roomForm';

const RANGES = { cap: CAP_RANGE, visibleCount: VISIBLE_COUNT_RANGE };

function StepperRow({ control, isDisabled, name }: RoomFieldProps & { name: keyof typeof RANGES }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const title = t(`createRoom.${name}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`createRoom.${name}.subtitle`)}
      trailing={
        <Stepper
          label={title}
          value={field.value}
          min={RANGES[name].minimum}
          max={RANGES[name].maximum}
          isDisabled={isDisabled}
          onChange={field.onChange}
        />
      }
    />
  );
}

export function RoomSettings(props: RoomFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field: narratorOn } = useController({ control: props.control, name: 'narratorOn' });
  return (
    <RowGroup>
      <StepperRow {...props} name="cap" />
      <StepperRow {...props} name="visibleCount" />
      <SwitchRow
        title={t('createRoom.narrator.title')}
        subtitle={t('createRoom.narrator.subtitle')}
        value={narratorOn.value}
        isDisabled={props.isDisabled}
        onValueChange={narratorOn.onChange}
      />
    </RowGroup>
  );
}
