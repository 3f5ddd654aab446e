import { PAGE_MARGIN_PT, paperSizesPt } from '@health/files/report/paper';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ReportPrinter } from '../../services/doctor/ports';

// Only iOS reads these. Android takes its margins from the document's @page rule.
const margins = { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT };

function discardCopies(): void {
  // Where expo-print writes, on both platforms.
  const folder = new Directory(Paths.cache, 'Print');
  if (folder.exists) folder.delete();
}

/** A mail app may read the file well after the share sheet closes, so it stays until the next report or sign-out. */
export const expoReportPrinter: ReportPrinter = {
  discardCopies,
  async offer({ html, paper, fileName }) {
    discardCopies();
    const file = new File((await printToFileAsync({ html, margins, ...paperSizesPt[paper] })).uri);
    file.rename(`${fileName}.pdf`);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
