import { renderToBuffer } from '@react-pdf/renderer';
import type { ProjectReport } from '../projectReportService';
import { loadFonts } from './fonts';
import { createReportTools, ReportContext } from './reportContext';
import { ReportDocument } from './ReportDocument';

export async function renderReport(report: ProjectReport): Promise<Buffer> {
  const tools = createReportTools(report.locale, await loadFonts());
  return renderToBuffer(
    <ReportContext.Provider value={tools}>
      <ReportDocument report={report} />
    </ReportContext.Provider>,
  );
}
