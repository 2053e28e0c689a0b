import { idSchema } from '../../../http/schemas';
import type { IdentifiedRow, RecordKey } from '../recordIndex';
import { removeInvalidCharacters } from '../text';

const ID_LENGTH = 36;

export const UNSPECIFIED_SECTOR_CODE = '99810';

/** An `externalRef` that XML cannot carry would not match its record when the export comes back. */
export function formatIdentifier(
  organisationIdentifier: string,
  { id, externalRef }: IdentifiedRow,
) {
  return externalRef && externalRef === removeInvalidCharacters(externalRef)
    ? externalRef
    : `${organisationIdentifier}-${id}`;
}

/** Ignores the prefix before the id, so an export still matches after the organisation's identifier has changed. */
export function parseIdentifier(identifier: string): RecordKey {
  return {
    id: idSchema.safeParse(identifier.slice(-ID_LENGTH)).data,
    externalRef: identifier,
  };
}
