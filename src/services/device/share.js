import Share from 'react-native-share';

function createFileUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const share = {
  async shareFile({path, mimeType}) {
    await Share.open({
      url: createFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
