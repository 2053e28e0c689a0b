import {
  getLocalizedText,
  type ActivityStatus,
  type Locale,
} from '@waypost/domain';
import XMLBuilder from 'fast-xml-builder';
import { createLocalClock } from '../../../documents/localClock';
import type { ExportedActivity, ExportedProject } from '../schemas';
import { removeInvalidCharacters } from '../text';
import { formatIdentifier, UNSPECIFIED_SECTOR_CODE } from './identifiers';

const STATUS_CODES: Record<ActivityStatus, number> = {
  draft: 1,
  released: 1,
  in_progress: 2,
  completion_requested: 3,
  completed: 4,
};
const DATE_TYPES = {
  plannedStart: 1,
  actualStart: 2,
  plannedEnd: 3,
  actualEnd: 4,
};
const RELATION_TYPES = { parent: 1, child: 2 };
const IMPLEMENTING_ROLE = 4;
const OUTPUT_RESULT_TYPE = 1;
const UNIT_MEASURE = 1;
const DAC_VOCABULARY = 1;
/** "Developing countries, unspecified": the ruleset requires a country or a region. */
const UNSPECIFIED_REGION_CODE = 998;
const WGS_84 = 'http://www.opengis.net/def/crs/EPSG/0/4326';

export interface Publisher {
  name: string;
  identifier: string;
  type: string;
  locale: Locale;
  timeZone: string;
}

interface DocumentContent {
  publisher: Publisher;
  projects: ExportedProject[];
  /** By activity id. */
  actualStartDates: Map<string, string>;
}

/** Never uses exponent notation, which IATI's validators refuse. */
const decimalFormat = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: 20,
});

function describeDate(type: number, date?: string | null) {
  return date ? [{ '@type': type, '@iso-date': date }] : [];
}

function getProjectStatus({
  archivedAt,
  activities,
}: ExportedProject): ActivityStatus {
  if (archivedAt) {
    return 'completed';
  }
  return activities.some(({ status }) => status !== 'released')
    ? 'in_progress'
    : 'released';
}

function describeLocation({ locationName, lat, lng }: ExportedActivity) {
  const point =
    lat === null || lng === null
      ? undefined
      : {
          '@srsName': WGS_84,
          pos: [lat, lng].map(decimalFormat.format).join(' '),
        };
  return locationName || point
    ? { name: locationName ? { narrative: locationName } : undefined, point }
    : undefined;
}

/** The order of keys is the order of elements, which the IATI schema fixes. */
function createDescribers({ publisher, actualStartDates }: DocumentContent) {
  const { formatDate } = createLocalClock(publisher.timeZone);
  const organisation = {
    '@ref': publisher.identifier,
    '@type': publisher.type,
    narrative: publisher.name,
  };

  /** The ruleset forbids an actual start after the actual end, which a late record would give. */
  function getActualStartDate({ id, completedAt }: ExportedActivity) {
    const date = actualStartDates.get(id);
    const endDate = completedAt && formatDate(completedAt);
    return date && endDate && endDate < date ? endDate : date;
  }

  function describeHeader(
    record: ExportedProject | ExportedActivity,
    title: string,
    status: ActivityStatus,
  ) {
    return {
      '@xml:lang': publisher.locale,
      '@last-updated-datetime': record.updatedAt.toISOString(),
      'iati-identifier': formatIdentifier(publisher.identifier, record),
      'reporting-org': organisation,
      title: { narrative: title },
      description: { narrative: record.description || title },
      'participating-org': { ...organisation, '@role': IMPLEMENTING_ROLE },
      'activity-status': { '@code': STATUS_CODES[status] },
    };
  }

  function describeScope(
    { countryCode, sectorCode }: ExportedProject,
    location?: object,
  ) {
    return {
      ...(countryCode
        ? { 'recipient-country': { '@code': countryCode } }
        : {
            'recipient-region': {
              '@vocabulary': DAC_VOCABULARY,
              '@code': UNSPECIFIED_REGION_CODE,
            },
          }),
      location,
      sector: {
        '@vocabulary': DAC_VOCABULARY,
        '@code': sectorCode ?? UNSPECIFIED_SECTOR_CODE,
      },
    };
  }

  function describeRelation(
    type: number,
    record: ExportedProject | ExportedActivity,
  ) {
    return {
      '@ref': formatIdentifier(publisher.identifier, record),
      '@type': type,
    };
  }

  /** A number field without aggregation has no total, and may hold personal data such as a phone number. */
  function describeResults({
    resultTotals,
    startDate,
    lastReportAt,
  }: ExportedActivity) {
    const lastReportDate = lastReportAt ? formatDate(lastReportAt) : startDate;
    const period = {
      'period-start': { '@iso-date': startDate },
      'period-end': {
        '@iso-date': lastReportDate > startDate ? lastReportDate : startDate,
      },
    };
    return resultTotals
      .map(({ name, numberFields }) => ({
        '@type': OUTPUT_RESULT_TYPE,
        title: { narrative: name },
        indicator: numberFields.flatMap(({ key, label, value }) =>
          value === null
            ? []
            : {
                '@measure': UNIT_MEASURE,
                title: {
                  narrative:
                    getLocalizedText(
                      label,
                      publisher.locale,
                      publisher.locale,
                    ) || key,
                },
                period: {
                  ...period,
                  actual: { '@value': decimalFormat.format(value) },
                },
              },
        ),
      }))
      .filter(({ indicator }) => indicator.length > 0);
  }

  return {
    describeProject: (project: ExportedProject) => ({
      '@hierarchy': 1,
      ...describeHeader(project, project.name, getProjectStatus(project)),
      'activity-date': [
        ...describeDate(DATE_TYPES.plannedStart, project.startDate),
        ...describeDate(
          DATE_TYPES.actualStart,
          project.activities
            .flatMap(activity => getActualStartDate(activity) ?? [])
            .toSorted()[0],
        ),
        ...describeDate(DATE_TYPES.plannedEnd, project.endDate),
      ],
      ...describeScope(project),
      'related-activity': project.activities.map(activity =>
        describeRelation(RELATION_TYPES.child, activity),
      ),
    }),
    describeActivity: (
      activity: ExportedActivity,
      project: ExportedProject,
    ) => ({
      '@hierarchy': 2,
      ...describeHeader(activity, activity.title, activity.status),
      'activity-date': [
        ...describeDate(DATE_TYPES.plannedStart, activity.startDate),
        ...describeDate(DATE_TYPES.actualStart, getActualStartDate(activity)),
        ...describeDate(
          DATE_TYPES.actualEnd,
          activity.completedAt && formatDate(activity.completedAt),
        ),
      ],
      ...describeScope(project, describeLocation(activity)),
      'related-activity': describeRelation(RELATION_TYPES.parent, project),
      result: describeResults(activity),
    }),
  };
}

/** Yields one `iati-activity` at a time, so the document is never in memory as a whole. */
export async function* writeDocument(
  content: DocumentContent,
  generatedAt: Date,
) {
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    format: true,
    suppressEmptyNode: true,
    suppressBooleanAttributes: false,
  });
  const buildEntry = (entry: object) =>
    removeInvalidCharacters(builder.build({ 'iati-activity': entry }));
  const { describeProject, describeActivity } = createDescribers(content);

  yield `<?xml version="1.0" encoding="UTF-8"?>\n<iati-activities version="2.03" generated-datetime="${generatedAt.toISOString()}">\n`;
  for (const project of content.projects) {
    yield buildEntry(describeProject(project));
    for (const activity of project.activities) {
      yield buildEntry(describeActivity(activity, project));
    }
  }
  yield '</iati-activities>\n';
}
