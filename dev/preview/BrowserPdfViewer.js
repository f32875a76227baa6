import { useWindowDimensions } from 'react-native';
import { useServices } from '../../src/context/ServicesContext';

const A4_WIDTH_PX = 794;
const PAGE_MARGIN_PX = 16;

/** Stands in for the PDF viewer by showing the document's HTML on an A4-sized page. */
export const BrowserPdfViewer = ({ filePath }) => {
    const { fileSystem } = useServices();
    const scale = (useWindowDimensions().width - 2 * PAGE_MARGIN_PX) / A4_WIDTH_PX;
    return (
        <iframe
            className="pdf-page"
            title="PDF"
            srcDoc={fileSystem.files.get(filePath)}
            style={{ transform: `scale(${scale})` }}
        />
    );
};
