import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { lightTheme } from '../theme/theme';
import { PdfViewer } from './pdfViewer.service';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }));

const FILE_PATH = '/cache/exports/dilekce.pdf';

const renderViewer = onError =>
    render(
        <PaperProvider theme={lightTheme.paper}>
            <PdfViewer filePath={FILE_PATH} onError={onError} />
        </PaperProvider>,
    );

const getNativeView = () => screen.root.find(({ type }) => type === 'RNPDFPdfView');

test('hands the local path to the native view', () => {
    renderViewer(jest.fn());

    expect(getNativeView().props.path).toBe(FILE_PATH);
});

test('reports a file that the native view cannot load', () => {
    const onError = jest.fn();
    renderViewer(onError);

    fireEvent(getNativeView(), 'change', { nativeEvent: { message: 'error|Load pdf failed' } });

    expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
