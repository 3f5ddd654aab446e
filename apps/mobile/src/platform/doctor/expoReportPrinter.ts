import { PAGE_MARGIN_PT, paperSizesPt } from '@health/files/report/paper';
import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ReportPrinter } from '../../services/doctor/ports';

const layoutOptions: FilePrintOptions = {
  // iOS only. Android reads the margins from the document's @page rule.
  margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
  // Android only. Without it, the WebView applies the system font scale and the tables overflow the page.
  textZoom: 100,
};

function discardCopies(): void {
  // expo-print writes to this directory on both platforms.
  const outputDirectory = new Directory(Paths.cache, 'Print');
  if (outputDirectory.exists) outputDirectory.delete();
}

/** A mail app may read the file well after the share sheet closes, so it stays until the next report or sign-out. */
export const expoReportPrinter: ReportPrinter = {
  discardCopies,
  async offer({ html, paper, fileName }) {
    discardCopies();
    const { uri } = await printToFileAsync({ html, ...layoutOptions, ...paperSizesPt[paper] });
    const file = new File(uri);
    file.rename(`${fileName}.pdf`);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
