import { normalizeDigits } from '@waypost/domain';
import type { Position } from '../../../components/map/LocationMap';

const DEGREES_PATTERN = /^([+-]?\d+(?:[.,\u066b]\d+)?)([NSEW]?)$/;

function parseDegrees(
  text: string,
  hemispheres: 'NS' | 'EW',
  limit: number,
): number | null {
  const [, digits, hemisphere = ''] = DEGREES_PATTERN.exec(text) ?? [];
  if (
    !digits ||
    !hemispheres.includes(hemisphere) ||
    (hemisphere && digits.startsWith('-'))
  ) {
    return null;
  }
  const degrees = Number(digits.replace(/[,\u066b]/, '.'));
  const sign = hemisphere === hemispheres[1] ? -1 : 1;
  return Math.abs(degrees) <= limit ? sign * degrees : null;
}

/** Reads decimal degrees, latitude first: `-1.29, 36.82`, `-1,29 36,82` or `1.29° S, 36.82° E`. */
export function parseCoordinates(text: string): Position | null {
  const normalizedText = normalizeDigits(text)
    .toUpperCase()
    .replace(/[()°]/g, '')
    .replace(/\u2212/g, '-')
    .replace(/\s([NSEW])/g, '$1')
    .trim();
  // A comma without a space separates the two numbers only when the decimal separator is a point.
  const separator = normalizedText.includes('.')
    ? /[\s;,\u060c]+/
    : /,?[\s;\u060c]+/;
  const [latText = '', lngText = '', ...rest] = normalizedText.split(separator);
  const lat = parseDegrees(latText, 'NS', 90);
  const lng = parseDegrees(lngText, 'EW', 180);
  return lat === null || lng === null || rest.length > 0 ? null : { lat, lng };
}

export function formatCoordinates({
  lat,
  lng,
}: Record<'lat' | 'lng', number | null>): string {
  return lat === null || lng === null
    ? ''
    : [lat, lng]
        .map(degrees =>
          degrees.toLocaleString('en', { maximumFractionDigits: 20 }),
        )
        .join(', ');
}
