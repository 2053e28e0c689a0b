import type { Row } from '../../spreadsheets/types';
import type { ExportColumn } from './columns';

export const GEOJSON_MIME = 'application/geo+json';

function createFeature(columns: ExportColumn[], row: Row) {
  const { latitude, longitude, ...properties } = Object.fromEntries(
    columns.map(({ key }, index) => [key, row[index]]),
  );
  return latitude === null
    ? []
    : {
        type: 'Feature',
        id: properties.id,
        geometry: { type: 'Point', coordinates: [longitude, latitude] },
        properties,
      };
}

/** Leaves out rows without a position. `timeZone` is that of the properties' times. */
export async function* generateGeoJson(
  columns: ExportColumn[],
  rowBatches: AsyncIterable<Row[]>,
  timeZone: string,
): AsyncGenerator<string> {
  yield `{"type":"FeatureCollection","timeZone":${JSON.stringify(timeZone)},"features":[`;
  let separator = '';
  for await (const rows of rowBatches) {
    const features = rows.flatMap(row => createFeature(columns, row));
    if (features.length > 0) {
      yield separator + features.map(item => JSON.stringify(item)).join(',');
      separator = ',';
    }
  }
  yield ']}';
}
