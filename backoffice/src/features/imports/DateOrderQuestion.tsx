import { Alert, Group, Radio } from '@mantine/core';
import { mdiCalendarQuestionOutline } from '@mdi/js';
import { DATE_ORDERS } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import classes from './imports.module.css';
import { findAmbiguousDate, type ImportFlow } from './useImportFlow';

interface DateOrderQuestionProps {
  flow: ImportFlow;
  isSubmitted: boolean;
}

export function DateOrderQuestion({
  flow,
  isSubmitted,
}: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const { dateOrder } = flow.options;
  const ambiguousDate = findAmbiguousDate(flow.report);
  if (!ambiguousDate && !dateOrder) {
    return null;
  }
  return (
    <Alert
      color="warning"
      p="md"
      icon={<Icon path={mdiCalendarQuestionOutline} />}
    >
      <Radio.Group
        label={t('imports.dateOrder.question')}
        description={
          ambiguousDate &&
          t('imports.dateOrder.example', {
            row: ambiguousDate.row,
            value: ambiguousDate.value,
          })
        }
        error={isSubmitted && !dateOrder && t('imports.dateOrder.required')}
        value={dateOrder ?? null}
        onChange={value =>
          flow.changeOptions({
            dateOrder: DATE_ORDERS.find(order => order === value),
          })
        }
      >
        <Group my="xs" gap="xl">
          {DATE_ORDERS.map(order => (
            <Radio
              key={order}
              classNames={{ radio: classes.radio }}
              value={order}
              label={t(`imports.dateOrder.${order}`)}
            />
          ))}
        </Group>
      </Radio.Group>
    </Alert>
  );
}
