import { formatCalendarDate, isRightToLeft } from '@waypost/domain';
import type { AppContext } from '../../context';
import {
  getDocumentSettings,
  type DocumentSettings,
} from '../../documents/documentSettings';
import { renderDocument } from '../../documents/renderDocument';
import type { Download } from '../../documents/sendDownload';
import { requireFound } from '../../errors';
import type { Column, Sheet } from '../../spreadsheets/types';
import { XLSX_MIME } from '../../spreadsheets/xlsx';
import type { Actor } from '../auth/sessionService';
import { findProject } from '../projects/repository';
import type { TimesheetFileQuery, TimeTotals } from './schemas';
import { getTimesheet, type Timesheet } from './timesheetService';

const NAME_WIDTH = 28;
const DAY_WIDTH = 8;

/** Hours are not rounded, so that they add up to the minutes beside them. */
function listTimeCells(time: TimeTotals) {
  return [
    time.totalMinutes / 60,
    time.totalMinutes,
    ...time.dailyMinutes.map(minutes => minutes / 60 || null),
    time.enteredMinutes / 60 || null,
  ];
}

/** Each level of subtotal has a sheet of its own, so that a sum over a column counts no hour twice. */
function createSheets(
  { dates, people, totals }: Timesheet,
  { t, locale, timeZone, clock }: DocumentSettings,
): Sheet[] {
  const personColumns: Column[] = [
    { header: t('columns.person'), width: NAME_WIDTH },
    { header: t('columns.email'), width: NAME_WIDTH },
  ];
  const projectColumn = { header: t('columns.project'), width: NAME_WIDTH };
  const timeColumns: Column[] = [
    { header: t('timesheet.totalHours'), format: 'decimal' },
    { header: t('timesheet.totalMinutes') },
    ...dates.map(date => ({
      header: formatCalendarDate(date, locale, {
        weekday: 'short',
        day: 'numeric',
      }),
      format: 'decimal' as const,
      width: DAY_WIDTH,
    })),
    { header: t('timesheet.enteredHours'), format: 'decimal' },
  ];
  const total = t('timesheet.total');
  return [
    {
      name: t('timesheet.byPerson'),
      columns: [
        ...personColumns,
        {
          header: `${t('timesheet.lastSync')} (${timeZone})`,
          format: 'dateTime',
          width: NAME_WIDTH,
        },
        { header: t('timesheet.unsentCount') },
        { header: t('timesheet.incomplete') },
        ...timeColumns,
      ],
      rows: people.map(person => [
        person.displayName,
        person.email,
        person.lastSyncAt && clock.formatDateTime(person.lastSyncAt),
        person.unsentCount,
        person.isIncomplete ? t('yes') : null,
        ...listTimeCells(person),
      ]),
      totalRow: [total, null, null, null, null, ...listTimeCells(totals)],
    },
    {
      name: t('timesheet.byPersonAndProject'),
      columns: [...personColumns, projectColumn, ...timeColumns],
      rows: people.flatMap(({ displayName, email, projects }) =>
        projects.map(project => [
          displayName,
          email,
          project.name,
          ...listTimeCells(project),
        ]),
      ),
      totalRow: [total, null, null, ...listTimeCells(totals)],
    },
    {
      name: t('timesheet.byProject'),
      columns: [projectColumn, ...timeColumns],
      rows: totals.projects.map(project => [
        project.name,
        ...listTimeCells(project),
      ]),
      totalRow: [total, ...listTimeCells(totals)],
    },
  ];
}

export async function createTimesheetFile(
  context: AppContext,
  actor: Actor,
  query: TimesheetFileQuery,
  signal: AbortSignal,
): Promise<Download> {
  const { database } = context;
  const { orgId } = actor;
  const settings = await getDocumentSettings(database, orgId, query.locale);
  const { t, locale, clock, timeZone } = settings;
  const project = query.projectId
    ? requireFound(
        await findProject(database, orgId, query.projectId),
        'Project',
      )
    : undefined;
  const month = formatCalendarDate(`${query.month}-01`, locale, {
    month: 'long',
    year: 'numeric',
  });
  const headings = [
    [
      t('timesheet.title'),
      month,
      settings.organisationName,
      project?.name,
      query.search,
    ]
      .filter(Boolean)
      .join(' · '),
    t('timesheet.createdAt', {
      time: clock.formatDateTime(context.getNow()),
      timeZone,
    }),
  ];
  const timesheet = await getTimesheet(context, actor, query);
  const sheets = createSheets(timesheet, settings).map(sheet => ({
    ...sheet,
    headings,
    frozenColumnCount: 1,
    isRightToLeft: isRightToLeft(locale),
  }));
  return {
    fileName: `timesheet-${query.month}.xlsx`,
    mime: XLSX_MIME,
    content: await renderDocument({ type: 'xlsx', sheets }, signal),
  };
}
