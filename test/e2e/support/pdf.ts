import { extractText, getDocumentProxy } from 'unpdf';

/**
 * Runs `openReport`, prints the tab that it opens to a PDF, and reads that PDF back.
 * Runs of white space in `text` and `pages` are single spaces.
 */
export async function readExportedPdf(page, openReport) {
  const [reportTab] = await Promise.all([page.context().waitForEvent('page'), openReport()]);
  await reportTab.getByRole('heading', { level: 1 }).waitFor();
  // The report's own tab holds the print dialog, and Chromium refuses to print a page twice at once.
  const printTab = await page.context().newPage();
  await printTab.setContent(await reportTab.content());
  await reportTab.close();
  const bytes = await printTab.pdf({ preferCSSPageSize: true });
  await printTab.close();

  const document = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(document)).text.map((pageText) => pageText.replace(/\s+/g, ' '));
  const { width } = (await document.getPage(1)).getViewport({ scale: 1 });
  return { bytes, pages, text: pages.join(' '), widthPt: Math.round(width) };
}
