import { Image, View } from '@react-pdf/renderer';
import type { ProjectReport } from '../projectReportService';
import { Label, Paragraphs, Row, Section } from './primitives';
import { useReportTools } from './reportContext';
import { palette, spacing } from './theme';

const PHOTO_SIZE = { width: 161, height: 121 };
const PHOTOS_PER_ROW = 3;
/** An update with more lines may be taller than a page, so it is allowed to break. */
const MAX_UNBROKEN_LINE_COUNT = 10;

type Update = ProjectReport['updates'][number];

function isBreakable({ body, photos }: Update) {
  return (
    body.split(/[\r\n]+/).length > MAX_UNBROKEN_LINE_COUNT ||
    photos.length > PHOTOS_PER_ROW
  );
}

function UpdateEntry({ update }: { update: Update }) {
  const { formatDate } = useReportTools();
  const { photos } = update;
  const details = [
    formatDate(update.date),
    update.locationName,
    update.authorName,
  ].filter(Boolean);
  const photoRows = Array.from(
    { length: Math.ceil(photos.length / PHOTOS_PER_ROW) },
    (_, index) =>
      photos.slice(index * PHOTOS_PER_ROW, (index + 1) * PHOTOS_PER_ROW),
  );
  return (
    <View wrap={isBreakable(update)} style={{ paddingBottom: spacing.lg }}>
      <Label variant="subheading">{update.activityTitle}</Label>
      <Row
        style={{ gap: spacing.xs, flexWrap: 'wrap', marginBottom: spacing.xs }}
      >
        {details
          .flatMap((detail, index) => (index > 0 ? ['·', detail] : detail))
          .map((text, index) => (
            <Label key={index} variant="caption">
              {text}
            </Label>
          ))}
      </Row>
      <Paragraphs text={update.body} />
      {photoRows.map((row, rowIndex) => (
        <Row
          key={rowIndex}
          wrap={false}
          style={{ gap: spacing.sm, marginTop: spacing.sm }}
        >
          {row.map((photo, index) => (
            <Image
              key={index}
              src={photo}
              style={{
                ...PHOTO_SIZE,
                objectFit: 'contain',
                backgroundColor: palette.surfaceVariant,
              }}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

export function UpdatesSection({ updates }: Pick<ProjectReport, 'updates'>) {
  const { t } = useReportTools();
  const entries = updates.map(update => (
    <UpdateEntry key={update.id} update={update} />
  ));
  const [first] = updates;
  if (!first) {
    return null;
  }
  const leadCount = isBreakable(first) ? 0 : 1;
  return (
    <Section
      title={t('report.updates')}
      lead={entries.slice(0, leadCount)}
      minHeightAfter={leadCount ? undefined : PHOTO_SIZE.height}
    >
      {entries.slice(leadCount)}
    </Section>
  );
}
