import Pdf from 'react-native-pdf';
import { createThemedStyles } from '../theme/theme';

const FIT_POLICY_WIDTH = 0;

// The library's default is a download percentage, which a local file would flash for one frame.
const renderNothing = () => null;

export const PdfViewer = ({ filePath, onError }) => (
    <Pdf
        source={{ uri: `file://${filePath}` }}
        fitPolicy={FIT_POLICY_WIDTH}
        trustAllCerts={false}
        renderActivityIndicator={renderNothing}
        style={useStyles().viewer}
        onError={onError}
    />
);

const useStyles = createThemedStyles(colors => ({
    viewer: { flex: 1, backgroundColor: colors.background },
}));
