/** Writes a picked file as iOS does, and returns the result of `pickDocument`. */
export function storePickedDocument(files, { name, bytes }) {
  const uri = files.getCacheUri(`Inbox/${name}`);
  files.writeBytes(uri, bytes);
  return { uri, name, byteCount: bytes.length, isTemporaryCopy: true };
}

/** `selectDocument({ name, bytes })` sets what the next pick returns. The default is a cancel. */
export function createFakeDocumentPicker(files) {
  let selectedDocument = null;
  return {
    selectDocument(nextDocument) {
      selectedDocument = nextDocument;
    },
    async pickDocument() {
      const pickedDocument = selectedDocument && storePickedDocument(files, selectedDocument);
      selectedDocument = null;
      return pickedDocument;
    },
  };
}
