import { randomUUID } from 'node:crypto';
import type { ErrorDetail } from '../../errors';
import type { ActivityRow, ProjectRow } from './importRepository';
import {
  getExternalRef,
  type IdentifiedRow,
  type RecordIndex,
  type RecordKey,
} from './recordIndex';
import type { ActivityInput, Outcome, ProjectInput } from './schemas';

export interface StoredRecords {
  projects: RecordIndex<ProjectRow>;
  activities: RecordIndex<ActivityRow>;
}

export interface PlannedRow<Row> {
  row: Row;
  outcome: Outcome;
  changedFields: string[];
}

export interface PlannedProject extends PlannedRow<ProjectRow> {
  activities: PlannedRow<ActivityRow>[];
}

/** An input that cannot be applied. The plan leaves it out. */
export interface Conflict extends ErrorDetail {
  name: string;
}

type Problem = [field: string, message: string];

const REQUIRED_MESSAGE = 'is required for a new record';

const NEW_PROJECT = {
  name: '',
  description: '',
  startDate: '',
  endDate: null,
  countryCode: null,
  sectorCode: null,
  archivedAt: null,
};

const NEW_ACTIVITY = {
  projectId: '',
  teamId: null,
  title: '',
  description: '',
  locationName: '',
  lat: null,
  lng: null,
  startDate: '',
  plannedHours: null,
};

/** An undefined field keeps its stored value, and `externalRef` is never cleared. */
function planRow<Row extends IdentifiedRow>(
  stored: Row | undefined,
  defaults: Omit<Row, keyof IdentifiedRow>,
  {
    id,
    externalRef,
    ...fields
  }: RecordKey & Omit<Partial<NoInfer<Row>>, keyof RecordKey>,
): PlannedRow<Row> {
  const base =
    stored ??
    ({
      ...defaults,
      id: randomUUID(),
      externalRef: getExternalRef({ id, externalRef }),
    } as Row);
  const changes = Object.entries({
    ...fields,
    externalRef: externalRef ?? undefined,
  }).filter(
    ([field, value]) =>
      value !== undefined && value !== base[field as keyof Row],
  );
  const storedOutcome = changes.length > 0 ? 'updated' : 'unchanged';
  return {
    row: { ...base, ...Object.fromEntries(changes) },
    outcome: stored ? storedOutcome : 'created',
    changedFields: changes.map(([field]) => field),
  };
}

/** Returns a function that claims a row's keys, and reports the keys that another record holds. */
function createKeyRegistry(index: RecordIndex<IdentifiedRow>) {
  const ids = new Set<string>();
  const externalRefs = new Set<string | null>();
  return function claimKeys({
    row: { id, externalRef },
    outcome,
  }: PlannedRow<IdentifiedRow>): Problem | undefined {
    if (outcome === 'created' && externalRef === null) {
      return ['externalRef', 'is required without id'];
    }
    if (
      ids.has(id) ||
      (externalRef !== null && externalRefs.has(externalRef))
    ) {
      return [
        externalRef === null ? 'id' : 'externalRef',
        'names a record that occurs twice in the request',
      ];
    }
    if ((index.findRow({ externalRef })?.id ?? id) !== id) {
      return ['externalRef', 'belongs to a record with another id'];
    }
    ids.add(id);
    externalRefs.add(externalRef);
    return undefined;
  };
}

function findProjectProblem({
  name,
  startDate,
  endDate,
}: ProjectRow): Problem | undefined {
  if (!name || !startDate) {
    return [name ? 'startDate' : 'name', REQUIRED_MESSAGE];
  }
  return endDate && endDate < startDate
    ? ['endDate', 'must not be before startDate']
    : undefined;
}

function findActivityProblem(
  { row, changedFields }: PlannedRow<ActivityRow>,
  project: ProjectRow,
): Problem | undefined {
  if (!row.title || !row.startDate) {
    return [row.title ? 'startDate' : 'title', REQUIRED_MESSAGE];
  }
  if ((row.lat === null) !== (row.lng === null)) {
    return [
      row.lat === null ? 'lat' : 'lng',
      'lat and lng must be given together',
    ];
  }
  if (!changedFields.includes('projectId')) {
    return undefined;
  }
  if (project.archivedAt) {
    return ['projectId', 'must not be an archived project'];
  }
  // Teams belong to one project, and every activity that is not a draft has a team.
  return row.teamId
    ? ['projectId', 'cannot change while the activity has a team']
    : undefined;
}

/** Rounds as the column does, so that repeating the input finds no change. */
function roundPlannedHours({ plannedHours }: ActivityInput) {
  return plannedHours && Number(plannedHours.toFixed(2));
}

/** Decides for each input whether it is created, updated or unchanged. It reads and writes nothing. */
export function planImport(inputs: ProjectInput[], stored: StoredRecords) {
  const conflicts: Conflict[] = [];
  const claimProjectKeys = createKeyRegistry(stored.projects);
  const claimActivityKeys = createKeyRegistry(stored.activities);

  function addConflict(
    path: string,
    name: string,
    [field, message]: Problem,
  ): [] {
    conflicts.push({ field: `${path}.${field}`, message, name });
    return [];
  }

  function planActivity(
    input: ActivityInput,
    project: ProjectRow,
    path: string,
  ) {
    const planned = planRow(stored.activities.findRow(input), NEW_ACTIVITY, {
      ...input,
      plannedHours: roundPlannedHours(input),
      projectId: project.id,
    });
    const problem =
      findActivityProblem(planned, project) ?? claimActivityKeys(planned);
    return problem ? addConflict(path, planned.row.title, problem) : [planned];
  }

  function planProject(
    { activities = [], ...input }: ProjectInput,
    path: string,
  ): PlannedProject[] {
    const planned = planRow(stored.projects.findRow(input), NEW_PROJECT, input);
    const problem =
      findProjectProblem(planned.row) ?? claimProjectKeys(planned);
    if (problem) {
      return addConflict(path, planned.row.name, problem);
    }
    return [
      {
        ...planned,
        activities: activities.flatMap((activity, index) =>
          planActivity(activity, planned.row, `${path}.activities.${index}`),
        ),
      },
    ];
  }

  const projects = inputs.flatMap((input, index) =>
    planProject(input, `projects.${index}`),
  );
  return { projects, conflicts };
}
