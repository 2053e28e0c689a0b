/** The codes of IATI's OrganisationType codelist. */
export const IATI_ORGANISATION_TYPES = [
  '10',
  '11',
  '15',
  '21',
  '22',
  '23',
  '24',
  '30',
  '40',
  '60',
  '70',
  '71',
  '72',
  '73',
  '80',
  '90',
] as const;

export type IatiOrganisationType = (typeof IATI_ORGANISATION_TYPES)[number];

export const IATI_IDENTIFIER_PATTERN = /^[^\s/&|?]+$/;
export const MAX_IATI_IDENTIFIER_LENGTH = 150;
