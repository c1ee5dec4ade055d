import { getPaperSize, PAGE_MARGIN_PT } from '@weektide/core/report/export/paperSize';
import { buildReportDocument } from '@weektide/core/report/export/reportDocument';
import { renderReportHtml } from '@weektide/core/report/export/reportHtml';
import { renderReportText } from '@weektide/core/report/export/reportText';
import type { Report } from '@weektide/core/report/report';
import { useState } from 'react';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useServices } from '@/services/services';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { renderWeightChartSvg } from './weightChartSvg';

const FAILURE_MESSAGE =
  "Couldn't share the report. Check that your phone has free space, then try again.";

type ReportFormat = 'pdf' | 'text';

interface ReportSharing {
  /** The format that is being shared. Further calls of `shareReport` do nothing until it is null. */
  pendingFormat: ReportFormat | null;
  shareReport: (format: ReportFormat) => void;
}

export function useShareReport(report: Report): ReportSharing {
  const { fileExchange } = useServices();
  const { regionCode } = useLocale();
  const preferences = usePreferences();
  const formatter = useFormatter();
  const setToast = useSetToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [latestFormat, setLatestFormat] = useState<ReportFormat | null>(null);

  function openShareSheet(format: ReportFormat): Promise<void> {
    const document = buildReportDocument(report, preferences, formatter);
    const baseName = `weektide-report-${report.range.to}`;
    if (format === 'text') {
      const content = renderReportText(document);
      return fileExchange.shareFile({
        fileName: `${baseName}.txt`,
        mimeType: 'text/plain',
        content,
      });
    }
    const chartSvg = renderWeightChartSvg(report.weightChart, preferences.weightUnit, formatter);
    return fileExchange.sharePdf({
      fileName: `${baseName}.pdf`,
      html: renderReportHtml(document, chartSvg),
      page: { ...getPaperSize(regionCode), marginPt: PAGE_MARGIN_PT },
    });
  }

  function shareReport(format: ReportFormat): void {
    if (!isRunning) setLatestFormat(format);
    runTask(
      () => openShareSheet(format),
      () => setToast({ message: FAILURE_MESSAGE }),
    );
  }

  return { pendingFormat: isRunning ? latestFormat : null, shareReport };
}
