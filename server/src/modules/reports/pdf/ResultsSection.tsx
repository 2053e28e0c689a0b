import { View } from '@react-pdf/renderer';
import { Fragment } from 'react';
import type { ProjectReport } from '../projectReportService';
import { Label, ProgressBar, Row, Section } from './primitives';
import { useReportTools } from './reportContext';
import { Table } from './Table';
import { spacing } from './theme';

const COUNT_WIDTH = 36;
const MAX_UNBROKEN_OPTION_COUNT = 8;
/** Keeps a template's name from ending a page. */
const MIN_HEIGHT_AFTER_NAME = 160;

type Totals = ProjectReport['results'][number];

function ChoiceCounts({ field }: { field: Totals['choiceFields'][number] }) {
  const { formatNumber, formatPercent } = useReportTools();
  return (
    <View
      wrap={field.options.length > MAX_UNBROKEN_OPTION_COUNT}
      style={{ marginTop: spacing.md, paddingHorizontal: spacing.sm }}
    >
      <Label variant="strong">{field.label}</Label>
      {field.options.map(({ label, count }, index) => {
        const percent = (100 * count) / field.answerCount;
        return (
          <Row key={index} wrap={false} style={{ alignItems: 'center' }}>
            <Label style={{ flex: 2 }}>{label}</Label>
            <View style={{ flex: 3 }}>
              <ProgressBar percent={percent} />
            </View>
            <Label variant="caption" align="end" style={{ width: COUNT_WIDTH }}>
              {formatPercent(percent)}
            </Label>
            <Label variant="strong" align="end" style={{ width: COUNT_WIDTH }}>
              {formatNumber(count)}
            </Label>
          </Row>
        );
      })}
    </View>
  );
}

function TemplateName({
  totals,
  isFirst,
}: {
  totals: Totals;
  isFirst: boolean;
}) {
  const { t, formatNumber } = useReportTools();
  return (
    <Row
      wrap={false}
      minPresenceAhead={MIN_HEIGHT_AFTER_NAME}
      style={{
        alignItems: 'center',
        marginTop: isFirst ? 0 : spacing.xl,
        marginBottom: spacing.xs,
      }}
    >
      <Label variant="subheading" style={{ flex: 1 }}>
        {totals.name}
      </Label>
      <Label variant="caption">
        {t('report.resultCount', { number: formatNumber(totals.resultCount) })}
      </Label>
    </Row>
  );
}

function NumberTotals({ fields }: { fields: Totals['numberFields'] }) {
  const { t, formatNumber } = useReportTools();
  const rows = fields.flatMap(
    ({ label, answerCount, aggregationType, value }) =>
      aggregationType === 'none' || value === null
        ? []
        : {
            label,
            values: [
              formatNumber(answerCount),
              t(`report.aggregation.${aggregationType}`),
              formatNumber(value),
            ],
          },
  );
  const header = {
    label: t('report.indicator'),
    values: [t('report.answers'), t('report.measure'), t('report.value')],
  };
  return rows.length > 0 && <Table header={header} rows={rows} />;
}

export function ResultsSection({ results }: Pick<ProjectReport, 'results'>) {
  const { t } = useReportTools();
  const title = t('datasets.results');
  if (results.length === 0) {
    return (
      <Section title={title} lead={<Label>{t('report.noResults')}</Label>} />
    );
  }
  return (
    <Section
      title={title}
      minHeightAfter={MIN_HEIGHT_AFTER_NAME + spacing.xxxl}
    >
      {results.map((totals, index) => (
        <Fragment key={totals.templateId}>
          <TemplateName totals={totals} isFirst={index === 0} />
          <NumberTotals fields={totals.numberFields} />
          {totals.choiceFields.map(field => (
            <ChoiceCounts key={field.key} field={field} />
          ))}
        </Fragment>
      ))}
    </Section>
  );
}
