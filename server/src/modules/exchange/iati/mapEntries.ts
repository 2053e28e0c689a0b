import { createHash } from 'node:crypto';
import type { StoredRecords } from '../importPlan';
import type { IdentifiedRow, RecordIndex, RecordKey } from '../recordIndex';
import type { ActivityInput, ProjectInput } from '../schemas';
import { parseIdentifier, UNSPECIFIED_SECTOR_CODE } from './identifiers';
import type { AddNotice } from './notices';
import type { IatiEntry, IatiLocation } from './readDocument';

const MAX_HIERARCHY_DEPTH = 10;
const LOCATION_HASH_LENGTH = 12;
/** In code points. With the hash, it stays within the length of an `externalRef`. */
const LOCATION_PREFIX_LENGTH = 100;

type ProjectWithActivities = ProjectInput & { activities: ActivityInput[] };

function hasPosition({ lat }: IatiLocation) {
  return lat !== undefined;
}

/** A project has no position, so each of its points becomes an activity. The key survives reordered locations. */
export function listLocationActivities({
  identifier,
  title,
  startDate,
  locations,
  hasChildren,
}: IatiEntry): ActivityInput[] {
  const prefix = [...identifier].slice(0, LOCATION_PREFIX_LENGTH).join('');
  const activities = (hasChildren ? [] : locations.filter(hasPosition)).map(
    location => {
      const hash = createHash('sha256')
        .update(`${identifier} ${location.lat} ${location.lng}`)
        .digest('hex');
      return {
        ...location,
        title,
        startDate,
        externalRef: `${prefix}-${hash.slice(0, LOCATION_HASH_LENGTH)}`,
      };
    },
  );
  return [
    ...new Map(
      activities.map(activity => [activity.externalRef, activity]),
    ).values(),
  ];
}

/** A record that matches keeps its `externalRef`, which may be null. */
function resolveKey(
  index: RecordIndex<IdentifiedRow>,
  identifier: string,
): RecordKey {
  const row = index.findRow(parseIdentifier(identifier));
  return row ? { id: row.id } : { externalRef: identifier };
}

/** An activity has no country or sector of its own, so those that its project lacks are lost. */
function hasOwnCodes(
  { countryCodes, sectorCodes }: IatiEntry,
  project: ProjectInput,
  stored: StoredRecords,
) {
  const storedProject = stored.projects.findRow(project);
  const projectCodes = [
    project.countryCode ?? storedProject?.countryCode,
    project.sectorCode ?? storedProject?.sectorCode,
    UNSPECIFIED_SECTOR_CODE,
  ];
  return [...countryCodes, ...sectorCodes].some(
    code => !projectCodes.includes(code),
  );
}

function toActivityInput(
  entry: IatiEntry,
  project: ProjectInput,
  stored: StoredRecords,
  addNotice: AddNotice,
): ActivityInput {
  const { identifier, title, description, startDate, locations } = entry;
  if (locations.length > 1) {
    addNotice('extra_locations', title);
  }
  if (entry.hasEndDate) {
    addNotice('activity_end_date', title);
  }
  if (hasOwnCodes(entry, project, stored)) {
    addNotice('activity_codes', title);
  }
  return {
    ...resolveKey(stored.activities, identifier),
    title,
    description,
    startDate,
    ...(locations.find(hasPosition) ?? locations[0]),
  };
}

function toProjectInput(
  entry: IatiEntry,
  isParent: boolean,
  stored: StoredRecords,
  addNotice: AddNotice,
): ProjectWithActivities {
  const {
    identifier,
    title,
    description,
    startDate,
    endDate,
    countryCodes,
    sectorCodes,
  } = entry;
  const activities = isParent ? [] : listLocationActivities(entry);
  const isEndValid = endDate !== undefined && endDate >= startDate;
  const conditions = [
    ['unknown_parent', entry.parentIdentifier !== undefined],
    ['invalid_end_date', entry.hasEndDate && !isEndValid],
    ['locations_as_activities', activities.length > 0],
    ['extra_locations', entry.locations.length > activities.length],
    ['extra_countries', countryCodes.length > 1],
    ['extra_sectors', sectorCodes.length > 1],
  ] as const;
  conditions
    .filter(([, isMet]) => isMet)
    .forEach(([code]) => addNotice(code, title));
  return {
    ...resolveKey(stored.projects, identifier),
    name: title,
    description,
    startDate,
    endDate: isEndValid ? endDate : undefined,
    countryCode: countryCodes[0],
    sectorCode: sectorCodes.find(code => code !== UNSPECIFIED_SECTOR_CODE),
    activities,
  };
}

/** A project and an activity may share an identifier, as they may share an `externalRef`. */
function removeDuplicates(entries: IatiEntry[], addNotice: AddNotice) {
  const keys = new Set<string>();
  return entries.filter(({ identifier, parentIdentifier, title }) => {
    const key = `${parentIdentifier ? 'child' : 'root'} ${identifier}`;
    const isDuplicate = keys.has(key);
    if (isDuplicate) {
      addNotice('duplicate_identifier', title);
    }
    keys.add(key);
    return !isDuplicate;
  });
}

/** Returns a function that gives an entry's project: an entry (itself, for a project), or the id of a stored project. */
function createProjectResolver(entries: IatiEntry[], stored: StoredRecords) {
  const roots = entries.filter(({ parentIdentifier }) => !parentIdentifier);
  const entriesByIdentifier = new Map(
    [...entries, ...roots].map(entry => [entry.identifier, entry]),
  );

  function findStoredProjectId(identifier: string) {
    const key = parseIdentifier(identifier);
    return (
      stored.projects.findRow(key)?.id ??
      stored.activities.findRow(key)?.projectId
    );
  }

  /** Returns undefined for a cycle of parents. */
  function findProject(
    entry: IatiEntry,
    depth: number,
  ): IatiEntry | string | undefined {
    const key = parseIdentifier(entry.identifier);
    const storedActivity = stored.activities.findRow(key);
    // An entry that became a project stays one when its parent arrives later.
    if (
      !entry.parentIdentifier ||
      (!storedActivity && stored.projects.findRow(key))
    ) {
      return entry;
    }
    const parent = entriesByIdentifier.get(entry.parentIdentifier);
    if (parent) {
      return depth < MAX_HIERARCHY_DEPTH
        ? findProject(parent, depth + 1)
        : undefined;
    }
    return (
      findStoredProjectId(entry.parentIdentifier) ??
      storedActivity?.projectId ??
      entry
    );
  }

  return (entry: IatiEntry) => findProject(entry, 0) ?? entry;
}

/** Flattens IATI's hierarchy to projects and their activities. */
export function mapEntries(
  allEntries: IatiEntry[],
  stored: StoredRecords,
  addNotice: AddNotice,
): ProjectInput[] {
  const entries = removeDuplicates(allEntries, addNotice);
  const resolveProject = createProjectResolver(entries, stored);
  const parentIdentifiers = new Set(
    entries.map(({ parentIdentifier }) => parentIdentifier),
  );
  const projects = new Map<IatiEntry | string, ProjectWithActivities>();

  function getProjectInput(source: IatiEntry | string) {
    const key =
      typeof source === 'string'
        ? source
        : (stored.projects.findRow(parseIdentifier(source.identifier))?.id ??
          source);
    const project =
      projects.get(key) ??
      (typeof source === 'string'
        ? { id: source, activities: [] }
        : toProjectInput(
            source,
            parentIdentifiers.has(source.identifier),
            stored,
            addNotice,
          ));
    projects.set(key, project);
    return project;
  }

  entries
    .filter(entry => resolveProject(entry) === entry)
    .forEach(getProjectInput);
  for (const entry of entries.filter(
    candidate => resolveProject(candidate) !== candidate,
  )) {
    const project = getProjectInput(resolveProject(entry));
    project.activities.push(toActivityInput(entry, project, stored, addNotice));
  }
  return [...projects.values()];
}
