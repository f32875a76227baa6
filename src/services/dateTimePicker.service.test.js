import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createNativeError, nativeModules } from '../../__tests__/support/nativeModules';
import { SheetSlotProvider } from '../context/SheetSlotContext';
import { i18n } from '../locales/i18n';
import { lightTheme } from '../theme/theme';
import { DateTimePicker } from './dateTimePicker.service';

jest.useFakeTimers();

const onConfirm = jest.fn();
const onCancel = jest.fn();

const Providers = ({ children }) => (
    <I18nextProvider i18n={i18n}>
        <PaperProvider theme={lightTheme.paper}>
            <SheetSlotProvider>{children}</SheetSlotProvider>
        </PaperProvider>
    </I18nextProvider>
);

const Picker = props => (
    <DateTimePicker
        isVisible
        mode="date"
        title="Tarih"
        value="2026-10-14"
        onConfirm={value => onConfirm(value)}
        onCancel={() => onCancel()}
        {...props}
    />
);

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

const renderPicker = async props => {
    render(<Picker {...props} />, { wrapper: Providers });
    await runTimers();
};

const updatePicker = async props => {
    screen.rerender(<Picker {...props} />);
    await runTimers();
};

const getLocalTimestamp = dateTime => new Date(dateTime).getTime();

const EXPECTED_LIMITS = {
    minimumDate: getLocalTimestamp('1900-01-01T12:00'),
    maximumDate: getLocalTimestamp('2100-12-31T12:00'),
};

beforeEach(() => jest.clearAllMocks());

const defineAndroidTests = () => {
    const { RNCDatePicker, RNCTimePicker } = nativeModules;

    beforeEach(() => RNCDatePicker.open.mockReturnValue(new Promise(() => {})));

    test('opens no dialog while hidden', async () => {
        await renderPicker({ isVisible: false });

        expect(RNCDatePicker.open).not.toHaveBeenCalled();
    });

    test('opens a Turkish, Monday-first dialog at the value', async () => {
        await renderPicker();

        expect(RNCDatePicker.open.mock.calls[0][0]).toMatchObject({
            value: getLocalTimestamp('2026-10-14T12:00'),
            firstDayOfWeek: 2,
            dialogButtons: { positive: { label: 'Tamam' }, negative: { label: 'Vazgeç' } },
        });
    });

    test('limits the dialog to the years 1900 to 2100', async () => {
        await renderPicker();

        expect(RNCDatePicker.open.mock.calls[0][0]).toMatchObject(EXPECTED_LIMITS);
    });

    test('confirms a date decades back', async () => {
        RNCDatePicker.open.mockResolvedValue({
            action: 'dateSetAction',
            timestamp: getLocalTimestamp('1994-09-15T12:00'),
        });

        await renderPicker();

        expect(onConfirm.mock.calls).toEqual([['1994-09-15']]);
    });

    test('confirms a time', async () => {
        RNCTimePicker.open.mockResolvedValue({
            action: 'timeSetAction',
            timestamp: getLocalTimestamp('2026-01-15T20:05'),
        });

        await renderPicker({ mode: 'time', value: '08:00' });

        expect(onConfirm.mock.calls).toEqual([['20:05']]);
    });

    test('cancels when the dialog is dismissed', async () => {
        RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

        await renderPicker();

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('cancels when the dialog fails to open', async () => {
        RNCDatePicker.open.mockRejectedValue(createNativeError('E_NO_ACTIVITY'));

        await renderPicker();

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('does not reopen the dialog when the parent renders again', async () => {
        await renderPicker();
        await updatePicker();

        expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog when it is hidden', async () => {
        await renderPicker();
        await updatePicker({ isVisible: false });

        expect(RNCDatePicker.dismiss).toHaveBeenCalledTimes(1);
    });
};

const defineIosTests = () => {
    const getNativePicker = () => screen.UNSAFE_getByType('RNDateTimePicker');
    const select = dateTime =>
        fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: getLocalTimestamp(dateTime) } });
    const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));

    test('limits the calendar to the years 1900 to 2100', async () => {
        await renderPicker();

        expect(getNativePicker().props).toMatchObject(EXPECTED_LIMITS);
    });

    test('confirms the initial value when nothing is selected', async () => {
        await renderPicker();

        pressButton('Tamam');

        expect(onConfirm.mock.calls).toEqual([['2026-10-14']]);
    });

    test('confirms only the last of several selections', async () => {
        await renderPicker();

        select('1994-10-14T12:00');
        select('1994-09-15T12:00');
        pressButton('Tamam');

        expect(onConfirm.mock.calls).toEqual([['1994-09-15']]);
    });

    test('confirms a time after midnight', async () => {
        await renderPicker({ mode: 'time', value: '08:00' });

        select('2026-01-15T00:30');
        pressButton('Tamam');

        expect(onConfirm.mock.calls).toEqual([['00:30']]);
    });

    test('cancels when the sheet is closed', async () => {
        await renderPicker();

        pressButton('Kapat');

        expect(onCancel).toHaveBeenCalledTimes(1);
    });

    test('forgets a cancelled selection', async () => {
        await renderPicker();
        select('1994-09-15T12:00');

        await updatePicker({ isVisible: false });
        await runTimers();
        await updatePicker();

        expect(getNativePicker().props.date).toBe(getLocalTimestamp('2026-10-14T12:00'));
    });
};

// The library has one set of files per platform, and a test run resolves only that of TEST_PLATFORM.
describe(`on ${Platform.OS}`, Platform.select({ android: defineAndroidTests, ios: defineIosTests }));
