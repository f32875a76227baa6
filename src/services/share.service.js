import Share from 'react-native-share';

const openShareSheet = async options => {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return { isShared: success };
};

export const shareService = {
    shareText: ({ text }) => openShareSheet({ message: text }),
    shareFile: ({ filePath, mimeType }) => openShareSheet({ url: `file://${filePath}`, type: mimeType }),
};
