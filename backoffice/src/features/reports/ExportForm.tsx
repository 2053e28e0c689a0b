import { Button, Input, SegmentedControl, Stack, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import { resolveLocale } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchClient } from '../../api/client';
import type { paths } from '../../api/schema';
import { Icon } from '../../components/Icon';
import { OptionSelect } from '../../components/OptionSelect';
import { DownloadStatus } from './download/DownloadStatus';
import type { Download } from './download/useDownload';
import { PeriodFields } from './PeriodFields';
import { isPeriodOrdered, type Period } from './periods';

const DATASETS = ['activities', 'time-entries', 'updates', 'results'] as const;
const FORMATS = ['xlsx', 'csv', 'geojson'] as const;

type ExportQuery = NonNullable<
  paths['/admin/exports/{dataset}']['get']['parameters']['query']
>;

export interface ExportOptions {
  /** The filters on screen. When they have the keys of a period, the form does not ask for one. */
  filters: Omit<ExportQuery, 'format' | 'locale'>;
  /** Without it, the user chooses. */
  dataset?: (typeof DATASETS)[number];
}

interface ExportFormProps extends ExportOptions {
  download: Download;
  onSaved: () => void;
}

export function ExportForm({
  filters,
  download,
  onSaved,
  ...props
}: ExportFormProps) {
  const { t, i18n } = useTranslation();
  const [dataset, setDataset] = useState(props.dataset ?? DATASETS[0]);
  const [chosenFormat, setChosenFormat] = useState<string>();
  const [chosenPeriod, setChosenPeriod] = useState<Period>({});
  const formats = FORMATS.filter(
    name => name !== 'geojson' || dataset !== 'time-entries',
  );
  const format = formats.find(name => name === chosenFormat) ?? FORMATS[0];
  const hasPeriodFields = dataset !== 'activities' && !('from' in filters);
  const query = {
    ...filters,
    ...(hasPeriodFields && chosenPeriod),
    format,
    locale: resolveLocale([i18n.language]),
  };

  function handleDownload() {
    download.startDownload(
      options =>
        fetchClient.GET('/admin/exports/{dataset}', {
          ...options,
          params: { path: { dataset }, query },
        }),
      onSaved,
    );
  }

  return (
    <Stack gap="md">
      <Text c="dimmed">{t('reports.export.hint')}</Text>
      {!props.dataset && (
        <OptionSelect
          label={t('reports.export.dataset')}
          comboboxProps={{ withinPortal: false }}
          data={DATASETS.map(value => ({
            value,
            label: t(`reports.export.datasets.${value}`),
          }))}
          value={dataset}
          onChange={value =>
            setDataset(DATASETS.find(name => name === value) ?? dataset)
          }
        />
      )}
      {hasPeriodFields && (
        <PeriodFields value={chosenPeriod} onChange={setChosenPeriod} />
      )}
      <Input.Wrapper
        label={t('reports.export.format')}
        labelElement="div"
        description={t(`reports.export.formatHints.${format}`)}
        inputWrapperOrder={['label', 'input', 'description']}
      >
        <SegmentedControl
          fullWidth
          aria-label={t('reports.export.format')}
          data={formats.map(value => ({
            value,
            label: t(`reports.export.formats.${value}`),
          }))}
          value={format}
          onChange={setChosenFormat}
        />
      </Input.Wrapper>
      <DownloadStatus
        download={download}
        messages={{ file_too_large: t('reports.export.tooLarge') }}
      />
      <Button
        leftSection={<Icon path={mdiDownload} />}
        loading={download.isPending}
        disabled={!isPeriodOrdered(query)}
        onClick={handleDownload}
      >
        {t('reports.export.download')}
      </Button>
    </Stack>
  );
}
