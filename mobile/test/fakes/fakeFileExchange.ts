/** Set `fileToPick` to `{ name, bytes }` before the picker opens. Read `sharedFiles` after sharing. */
export function createFakeFileExchange() {
  const fileExchange = {
    fileToPick: null,
    sharedFiles: [],
    async pickFile() {
      if (!fileExchange.fileToPick) return null;
      const { name, bytes } = fileExchange.fileToPick;
      return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    shareFile: async (file) => void fileExchange.sharedFiles.push(file),
    sharePdf: async (pdf) => void fileExchange.sharedFiles.push(pdf),
    deleteCachedFiles: () => void fileExchange.sharedFiles.splice(0),
  };
  return fileExchange;
}
