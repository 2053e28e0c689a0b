import { getAggregationType } from '@waypost/domain';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import type { Actor } from '../auth/sessionService';
import { getOrganisation } from '../organisation/repository';
import { groupBy, sumBy } from './collections';
import { getOptionLabel, mergeFields, type MergedField } from './mergeFields';
import {
  findAnswerTotals,
  findTemplateFields,
  matchResultFilter,
  type AnswerTotal,
  type ResultFilter,
  type ResultGrouping,
} from './resultRepository';
import type { TemplateTotals } from './schemas';

/** Removes the binary rounding error of adding the versions' exact sums. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function countAnswers(totals: AnswerTotal[]) {
  return sumBy(totals, ({ count }) => count);
}

function totalNumberField(field: MergedField, totals: AnswerTotal[]) {
  const { key, label } = field;
  const aggregationType = getAggregationType(field);
  const answerCount = countAnswers(totals);
  const sum = Number(
    sumBy(totals, total => total.sum ?? 0).toPrecision(SIGNIFICANT_DIGIT_COUNT),
  );
  return {
    key,
    label,
    aggregationType,
    answerCount,
    value: { sum, average: sum / answerCount, none: null }[aggregationType],
    minimum: Math.min(...totals.flatMap(({ minimum }) => minimum ?? [])),
    maximum: Math.max(...totals.flatMap(({ maximum }) => maximum ?? [])),
  };
}

function totalChoiceField(field: MergedField, totals: AnswerTotal[]) {
  return {
    key: field.key,
    label: field.label,
    answerCount: countAnswers(totals),
    options: field.options.map(option => ({
      option,
      label: getOptionLabel(field, option),
      count: countAnswers(totals.filter(total => total.option === option)),
    })),
  };
}

/** Leaves out the fields that nobody answered. */
function totalFields(fields: MergedField[], totals: AnswerTotal[]) {
  const listAnsweredFields = (type: MergedField['type']) =>
    fields
      .filter(field => field.type === type)
      .map(field => ({
        field,
        answers: totals.filter(
          ({ key, version }) =>
            key === field.key && field.versions.has(version),
        ),
      }))
      .filter(({ answers }) => answers.length > 0);
  return {
    resultCount: countAnswers(totals.filter(({ key }) => key === null)),
    numberFields: listAnsweredFields('number').map(({ field, answers }) =>
      totalNumberField(field, answers),
    ),
    choiceFields: listAnsweredFields('choice').map(({ field, answers }) =>
      totalChoiceField(field, answers),
    ),
  };
}

/**
 * Totals the results that match `condition` per template, across its versions. The map's keys are
 * the ids that `grouping` names, and a group without results is absent.
 */
export async function groupResultTotals(
  executor: Executor,
  orgId: string,
  condition: Parameters<typeof findAnswerTotals>[2],
  grouping: ResultGrouping,
): Promise<Map<string, TemplateTotals[]>> {
  const totals = await findAnswerTotals(executor, orgId, condition, grouping);
  const totalsByTemplate = groupBy(totals, ({ templateId }) => templateId);
  const templates = await findTemplateFields(executor, [
    ...totalsByTemplate.keys(),
  ]);
  const groups = new Map<string, TemplateTotals[]>();
  for (const { id, name, versions } of templates) {
    const fields = mergeFields(versions);
    for (const [groupId, groupTotals] of groupBy(
      totalsByTemplate.get(id) ?? [],
      total => total.groupId,
    )) {
      groups.set(groupId, [
        ...(groups.get(groupId) ?? []),
        { templateId: id, name, ...totalFields(fields, groupTotals) },
      ]);
    }
  }
  return groups;
}

export async function listResultTotals(
  { database }: AppContext,
  { orgId }: Actor,
  filter: ResultFilter,
): Promise<TemplateTotals[]> {
  const { timeZone } = await getOrganisation(database, orgId);
  const groups = await groupResultTotals(
    database,
    orgId,
    matchResultFilter(orgId, timeZone, filter),
    'organisation',
  );
  return groups.get(orgId) ?? [];
}
