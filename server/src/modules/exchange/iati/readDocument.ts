import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@waypost/domain';
import { createFieldError } from '../../../errors';
import { externalRefSchema } from '../../projects/schemas';
import { assertRecordCount } from '../importService';
import { shortenText } from '../text';
import type { AddNotice } from './notices';
import {
  getLanguage,
  hasDate,
  readCodes,
  readDate,
  readNarrative,
  readPosition,
  readSingleLine,
  type Languages,
} from './readFields';
import {
  getAttribute,
  getChild,
  getChildren,
  getText,
  parseXml,
  type XmlElement,
} from './xml';

const START_DATE_TYPES = ['1', '2'];
const END_DATE_TYPES = ['3', '4'];
const DAC_SECTOR_VOCABULARIES = ['', '1', 'DAC'];
const MAX_IGNORED_NAME_COUNT = 50;
const MAX_VERSION_LENGTH = 10;

const IMPORTED_ELEMENTS = new Set([
  'iati-identifier',
  'title',
  'description',
  'activity-date',
  'recipient-country',
  'location',
  'sector',
  'related-activity',
]);

export interface IatiLocation {
  locationName?: string;
  lat?: number;
  lng?: number;
}

/** One `iati-activity`, before it is known to be a project or an activity. */
export interface IatiEntry {
  identifier: string;
  parentIdentifier?: string;
  hasChildren: boolean;
  title: string;
  description?: string;
  startDate: string;
  endDate?: string;
  /** Also true when the file's end date is invalid. */
  hasEndDate: boolean;
  countryCodes: string[];
  sectorCodes: string[];
  locations: IatiLocation[];
}

/** Version 1 has no `narrative` elements, and may state no version. */
function requireVersion2(root: XmlElement, elements: XmlElement[]) {
  const hasNarratives = elements.some(element =>
    getChild(getChild(element, 'title'), 'narrative'),
  );
  const version = getAttribute(root, 'version') || (hasNarratives ? '2' : '1');
  if (!/^2(\.|$)/.test(version)) {
    throw createFieldError(
      'version',
      `IATI version ${shortenText(version, MAX_VERSION_LENGTH)} is not supported; convert the file to version 2.03`,
      'invalid_file',
    );
  }
}

function readTexts(
  element: XmlElement,
  title: string,
  languages: Languages,
  addNotice: AddNotice,
) {
  const isTitleLong = title.length > MAX_NAME_LENGTH;
  // An export repeats the title where the description is empty.
  const descriptions = getChildren(element, 'description')
    .map(description => readNarrative(description, languages))
    .filter(text => text && text !== title);
  const description = [
    ...new Set(isTitleLong ? [title, ...descriptions] : descriptions),
  ].join('\n\n');
  if (isTitleLong) {
    addNotice('title_shortened', title);
  }
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    addNotice('text_shortened', title);
  }
  return {
    title: shortenText(title, MAX_NAME_LENGTH),
    description: shortenText(description, MAX_DESCRIPTION_LENGTH) || undefined,
  };
}

function readLocations(
  element: XmlElement,
  title: string,
  languages: Languages,
  addNotice: AddNotice,
): IatiLocation[] {
  const locations = getChildren(element, 'location').map(location => ({
    name: readSingleLine(getChild(location, 'name'), languages),
    position: readPosition(location),
    hasPoint: Boolean(getChild(location, 'point')),
  }));
  if (locations.some(({ hasPoint, position }) => hasPoint && !position)) {
    addNotice('invalid_position', title);
  }
  if (locations.some(({ name }) => name.length > MAX_NAME_LENGTH)) {
    addNotice('text_shortened', title);
  }
  return locations
    .filter(({ name, position }) => name || position)
    .map(({ name, position }) => ({
      locationName: shortenText(name, MAX_NAME_LENGTH) || undefined,
      ...position,
    }));
}

function readEntry(
  element: XmlElement,
  preferredLanguage: string,
  addNotice: AddNotice,
): IatiEntry[] {
  const languages = {
    preferred: preferredLanguage,
    fallback: getLanguage(element),
  };
  const identifier = getText(getChild(element, 'iati-identifier'));
  const title = readSingleLine(getChild(element, 'title'), languages);
  const startDate = readDate(element, START_DATE_TYPES);
  if (!externalRefSchema.safeParse(identifier).success) {
    addNotice('invalid_identifier', title);
    return [];
  }
  if (!title || !startDate) {
    addNotice(
      title ? 'missing_start_date' : 'missing_title',
      title || identifier,
    );
    return [];
  }
  const findRelation = (type: string) =>
    getChildren(element, 'related-activity').find(
      relation => getAttribute(relation, 'type') === type,
    );
  const isTopLevel = getAttribute(element, 'hierarchy') === '1';
  const dacSectors = getChildren(element, 'sector').filter(sector =>
    DAC_SECTOR_VOCABULARIES.includes(getAttribute(sector, 'vocabulary')),
  );
  return [
    {
      identifier,
      parentIdentifier:
        (!isTopLevel && getAttribute(findRelation('1'), 'ref')) || undefined,
      hasChildren: Boolean(findRelation('2')),
      ...readTexts(element, title, languages, addNotice),
      startDate,
      endDate: readDate(element, END_DATE_TYPES),
      hasEndDate: hasDate(element, END_DATE_TYPES),
      countryCodes: readCodes(
        getChildren(element, 'recipient-country'),
        /^[A-Z]{2}$/,
      ),
      sectorCodes: readCodes(dacSectors, /^\d{5}$/),
      locations: readLocations(element, title, languages, addNotice),
    },
  ];
}

function countIgnoredElements(elements: XmlElement[]) {
  const counts = new Map<string, number>();
  for (const [name, children] of elements.flatMap(element =>
    Object.entries(element),
  )) {
    if (Array.isArray(children) && !IMPORTED_ELEMENTS.has(name)) {
      counts.set(name, (counts.get(name) ?? 0) + children.length);
    }
  }
  return [...counts].slice(0, MAX_IGNORED_NAME_COUNT).map(([name, count]) => ({
    name: shortenText(name, MAX_NAME_LENGTH),
    count,
  }));
}

/** Accepts documents that fail the IATI schema. An entry that lacks a required value is reported and left out. */
export function readDocument(
  content: Buffer,
  preferredLanguage: string,
  addNotice: AddNotice,
) {
  const root = getChild(parseXml(content), 'iati-activities');
  const elements = getChildren(root, 'iati-activity');
  if (!root || elements.length === 0) {
    throw createFieldError(
      'iati-activities',
      'must be the root element and contain an iati-activity',
      'invalid_file',
    );
  }
  requireVersion2(root, elements);
  assertRecordCount(elements.length);
  return {
    entries: elements.flatMap(element =>
      readEntry(element, preferredLanguage, addNotice),
    ),
    ignoredElements: countIgnoredElements(elements),
  };
}
