/** A shared file downloads, and shared text appears in a dialog. */
export function createBrowserSharing({ files, dialogs }) {
  return {
    shareText: (text) => dialogs.showMessage({ title: 'Share', message: text }),
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await files.readBytes(uri)]));
      link.download = uri.split('/').pop();
      link.click();
    },
  };
}
