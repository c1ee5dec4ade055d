import { getDocumentAsync } from 'expo-document-picker';
import type { FileExchange, SharedFile } from '@/services/device/fileExchange';

function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Downloads in place of the share sheet. A PDF arrives as its HTML, ready for the browser to print. */
export const browserFileExchange: FileExchange = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareFile: downloadFile,
  sharePdf: ({ fileName, html }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: html }),
  deleteCachedFiles: () => undefined,
};
