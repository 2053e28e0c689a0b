import { Document, Page, Text, View } from '@react-pdf/renderer';
import type { ProjectReport } from '../projectReportService';
import { FONT_FAMILIES } from './fonts';
import { HoursSection } from './HoursSection';
import { Label, Paragraphs, Row, Section } from './primitives';
import { ProgressSection } from './ProgressSection';
import { useReportTools } from './reportContext';
import { ReportHeader } from './ReportHeader';
import { ResultsSection } from './ResultsSection';
import {
  BAR_HEIGHT,
  PAGE_MARGIN,
  palette,
  spacing,
  TEXT_STYLES,
} from './theme';
import { UpdatesSection } from './UpdatesSection';

const PAGE_NUMBER_WIDTH = 96;

function PageFooter({ projectName }: { projectName: string }) {
  const { t, isRightToLeft, formatNumber } = useReportTools();
  const { fontSize, color } = TEXT_STYLES.caption;
  return (
    <Row
      fixed
      style={{
        position: 'absolute',
        bottom: spacing.xl,
        left: PAGE_MARGIN,
        right: PAGE_MARGIN,
      }}
    >
      <Label
        variant="caption"
        style={{ flex: 1, maxLines: 1, textOverflow: 'ellipsis' }}
      >
        {projectName}
      </Label>
      <Text
        style={{
          fontSize,
          color,
          width: PAGE_NUMBER_WIDTH,
          direction: isRightToLeft ? 'rtl' : 'ltr',
          textAlign: isRightToLeft ? 'left' : 'right',
        }}
        render={({ pageNumber, totalPages }) =>
          t('report.page', {
            page: formatNumber(pageNumber),
            pageCount: formatNumber(totalPages ?? pageNumber),
          })
        }
      />
    </Row>
  );
}

export function ReportDocument({ report }: { report: ProjectReport }) {
  const { t, isRightToLeft } = useReportTools();
  return (
    <Document
      title={`${t('report.title')}: ${report.project.name}`}
      author={report.organisationName}
      language={report.locale}
      creator="Waypost"
    >
      <Page
        size="A4"
        style={{
          padding: PAGE_MARGIN,
          paddingBottom: PAGE_MARGIN + spacing.sm,
          fontFamily: isRightToLeft
            ? FONT_FAMILIES.toReversed()
            : FONT_FAMILIES,
          color: palette.text,
        }}
      >
        <View
          fixed
          style={{
            position: 'absolute',
            top: 0,
            left: 0,
            right: 0,
            height: BAR_HEIGHT,
            backgroundColor: palette.primary,
          }}
        />
        <PageFooter projectName={report.project.name} />
        <ReportHeader report={report} />
        {report.summary && (
          <Section title={t('report.summary')}>
            <Paragraphs text={report.summary} />
          </Section>
        )}
        <ProgressSection report={report} />
        <HoursSection time={report.time} />
        <ResultsSection results={report.results} />
        <UpdatesSection updates={report.updates} />
      </Page>
    </Document>
  );
}
