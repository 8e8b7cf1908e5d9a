import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getLocalDate } from '@/domain/moment';
import { getPaperSize, type Report } from '@/formats/report/report';
import { joinDetails } from '@/i18n/formatter';
import type { OutgoingFile } from '@/logbook/ports';
import { showErrorToast } from '@/ui/toast';

import { usePorts } from './ports';
import { useFormatter } from './settings';

interface Exporter {
  isExporting: boolean;
  exportPdf(buildReport: () => Report | Promise<Report>): Promise<void>;
  /** `buildFile` resolves to null when the owner cancels. */
  exportFile(buildFile: () => OutgoingFile | Promise<OutgoingFile | null>): Promise<void>;
}

/** Builds a document and opens the share sheet. A failure in either step shows a toast with Retry. */
export function useExport(): Exporter {
  const { t, i18n } = useTranslation();
  const { files, locale, getNow } = usePorts();
  const { formatDate, formatNumber } = useFormatter();
  const [isExporting, setIsExporting] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isExportingRef = useRef(false);

  async function runExport(shareDocument: () => Promise<void>): Promise<void> {
    if (isExportingRef.current) return;
    isExportingRef.current = true;
    setIsExporting(true);
    try {
      await shareDocument();
    } catch {
      showErrorToast(t('report.failed'), { label: t('common.retry'), onPress: () => runExport(shareDocument) });
    }
    isExportingRef.current = false;
    setIsExporting(false);
  }

  async function shareReport(report: Report): Promise<void> {
    const { renderReport } = await import('@/formats/report/render-report');
    const today = getLocalDate(getNow());
    const paperSize = getPaperSize(locale.regionCode);
    const byline = joinDetails(t('common.appName'), formatDate(today));
    // iOS prints with WebKit, which does not repeat a thead.
    const splitsTables = Platform.OS === 'ios';
    const html = renderReport(report, { language: i18n.language, paperSize, byline, splitsTables, formatNumber });
    await files.sharePdf({ baseName: report.baseName ?? `${report.title} ${today}`, html, paperSize });
  }

  return {
    isExporting,
    exportPdf: (buildReport) => runExport(async () => shareReport(await buildReport())),
    exportFile: (buildFile) =>
      runExport(async () => {
        const file = await buildFile();
        if (file) await files.shareFile(file);
      }),
  };
}
