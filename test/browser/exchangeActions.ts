function selectIatiFile(page, xml) {
  return page.locator('input[type="file"]').setInputFiles({
    name: 'activities.xml',
    mimeType: 'application/xml',
    buffer: Buffer.from(xml),
  });
}

/** Finds the button by its position, so it works in every language. */
export async function importIatiFile(page, xml) {
  await selectIatiFile(page, xml);
  await page.locator('section:has(input[type="file"]) button').last().click();
}
