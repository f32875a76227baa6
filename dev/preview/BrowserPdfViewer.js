import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../src/context/ServicesContext';

const A4_WIDTH_PX = 794;
const PAGE_MARGIN_PX = 16;

/** Stands in for the PDF viewer by showing the document's HTML on an A4-sized page. A missing file is an error. */
export const BrowserPdfViewer = ({ filePath, onError }) => {
    const html = useServices().fileSystem.files.get(filePath);
    const scale = (useWindowDimensions().width - 2 * PAGE_MARGIN_PX) / A4_WIDTH_PX;

    useEffect(() => {
        if (!html) {
            onError();
        }
    }, [html, onError]);

    return <iframe className="pdf-page" title="PDF" srcDoc={html} style={{ transform: `scale(${scale})` }} />;
};
