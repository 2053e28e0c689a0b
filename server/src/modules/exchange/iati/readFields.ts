import { isCalendarDate } from '@waypost/domain';
import { latitudeSchema, longitudeSchema } from '../../../http/schemas';
import {
  getAttribute,
  getChild,
  getChildren,
  getText,
  type XmlElement,
} from './xml';

export interface Languages {
  /** The importing organisation's language. */
  preferred: string;
  /** The language of a narrative that states none. */
  fallback: string;
}

const POSITION_PATTERN =
  /^([+-]?[\d.]+(?:e-?\d+)?)\s+([+-]?[\d.]+(?:e-?\d+)?)$/i;

export function getLanguage(element: XmlElement) {
  return getAttribute(element, 'xml:lang').toLowerCase().split('-')[0] ?? '';
}

/** Takes the preferred language, else the activity's, else the first narrative, else the element's own text. */
export function readNarrative(
  element: XmlElement | undefined,
  { preferred, fallback }: Languages,
) {
  const narratives = getChildren(element, 'narrative').filter(getText);
  const findNarrative = (language: string) =>
    narratives.find(
      narrative => (getLanguage(narrative) || fallback) === language,
    );
  return getText(
    findNarrative(preferred) ??
      findNarrative(fallback) ??
      narratives[0] ??
      element,
  );
}

export function readSingleLine(
  element: XmlElement | undefined,
  languages: Languages,
) {
  return readNarrative(element, languages)
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

function listDateTexts(activity: XmlElement, types: string[]) {
  const dates = getChildren(activity, 'activity-date');
  return types
    .flatMap(type => dates.filter(date => getAttribute(date, 'type') === type))
    .map(date => getAttribute(date, 'iso-date').slice(0, 'YYYY-MM-DD'.length));
}

/** Also true for an invalid date. */
export function hasDate(activity: XmlElement, types: string[]) {
  return listDateTexts(activity, types).some(Boolean);
}

/** Returns the first valid date of `types`, in their order. A time or zone after the date is dropped. */
export function readDate(activity: XmlElement, types: string[]) {
  return listDateTexts(activity, types).find(isCalendarDate);
}

/** `pos` is latitude, white space, longitude. */
export function readPosition(location: XmlElement) {
  const [, latText, lngText] =
    POSITION_PATTERN.exec(
      getText(getChild(getChild(location, 'point'), 'pos')),
    ) ?? [];
  const lat = latitudeSchema.safeParse(Number(latText)).data;
  const lng = longitudeSchema.safeParse(Number(lngText)).data;
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Lists the codes that match `pattern`, the largest percentage first. */
export function readCodes(elements: XmlElement[], pattern: RegExp) {
  const getPercentage = (element: XmlElement) =>
    Number(getAttribute(element, 'percentage')) || 0;
  return elements
    .toSorted((first, second) => getPercentage(second) - getPercentage(first))
    .map(element => getAttribute(element, 'code').toUpperCase())
    .filter(code => pattern.test(code));
}
