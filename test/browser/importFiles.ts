export const ACTIVITIES_CSV = `Work plan for April
Task;Location;Start date;Planned hours;Team;Latitude;Longitude;Budget line
Repair hand pump at well 4;Mutomo;03/04/2026;7,5;Pump team;-1,84;38,21;A1
Chlorinate well 7;Ikutha;06/04/2026;3;Pump team;-2,06;38,18;A1
Train the water committee of the northern villages in pump maintenance;Kibwezi;08/04/2026;12;;;;B2
Chlorinate well 7;Ikutha;06/04/2026;3;Pump team;-2,06;38,18;A1
`;

export const INVALID_ACTIVITIES_CSV = `Title,Start date,Planned hours,Team,Latitude,Longitude
Dig test pit,2026-02-30,8,Pump team,,
Test water quality,2026-04-02,two days,Survey team,,
,2026-04-03,4,Pump team,-91,38.2
`;

export const USERS_CSV = `Name,Role,Language
Grace Mwende,Team leader,English
Youssef Haddad,,Arabic
`;

export async function chooseCsv(page, content) {
  await page
    .getByRole('dialog')
    .locator('input[type=file]')
    .setInputFiles({
      name: 'April plan.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    });
  await page.getByText('April plan.csv').waitFor();
}
