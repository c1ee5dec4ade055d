import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface SharedPdf {
  fileName: string;
  /** Must be self-contained, because expo-print loads no local assets on iOS. */
  html: string;
  /** iOS applies `marginPt`. Android takes its margins from the `@page` rule in `html`. */
  page: { widthPt: number; heightPt: number; marginPt: number };
}

/** The system's document picker and share sheet. */
export interface FileExchange {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareFile: (file: SharedFile) => Promise<void>;
  sharePdf: (pdf: SharedPdf) => Promise<void>;
  /** Deletes the cached copies of picked and shared files. */
  deleteCachedFiles: () => void;
}

const SHARE_DIRECTORY_NAME = 'Share';
/** expo-document-picker copies each picked file into this directory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function writeShareFile(fileName: string, content: SharedFile['content']): string {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const expoFileExchange: FileExchange = {
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ fileName, mimeType, content }) {
    await shareAsync(writeShareFile(fileName, content), { mimeType });
  },
  async sharePdf({ fileName, html, page: { widthPt, heightPt, marginPt } }) {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      margins,
      // Android's WebView otherwise scales text by the system font size, which overflows the page.
      textZoom: 100,
    });
    const printedFile = new File(uri);
    const namedUri = writeShareFile(fileName, await printedFile.bytes());
    printedFile.delete();
    await shareAsync(namedUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  deleteCachedFiles() {
    for (const name of [SHARE_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
