const KEY_VARIABLE = '$WAYPOST_API_KEY';

const EXAMPLE_BODY = `{"projects": [{
    "externalRef": "example-1", "name": "Example project",
    "startDate": "2027-01-04",
    "activities": [{
      "externalRef": "example-1a", "title": "Example activity",
      "startDate": "2027-01-11"
    }]
  }]}`;

function formatCommand(apiKey: string, ...options: string[]) {
  return [
    `curl ${window.location.origin}/exchange/projects`,
    `-H "Authorization: Bearer ${apiKey}"`,
    ...options,
  ].join(' \\\n  ');
}

export function createCurlCommands(apiKey = KEY_VARIABLE) {
  return {
    read: formatCommand(apiKey),
    write: formatCommand(
      apiKey,
      '-H "Content-Type: application/json"',
      `-d '${EXAMPLE_BODY}'`,
    ),
    iati: formatCommand(
      apiKey,
      '-H "Accept: application/xml"',
      '-o iati-activities.xml',
    ),
  };
}
