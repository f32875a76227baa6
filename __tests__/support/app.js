// Renders the real App and drives it as a user does. Importing this file turns on fake timers; every action then
// runs the pending queries and animations, so an assertion can follow it directly.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { seedServices } from '../../dev/seedServices';
import { App } from '../../src/App';
import { createTestServices } from './testServices';

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 6;

jest.useFakeTimers();

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances in steps, because React commits the updates of each step only when its act() ends. */
export const waitForIdle = async () => {
    for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
        await advanceTime(SETTLE_STEP_MS);
    }
};

export const launchApp = async services => {
    AppState.addEventListener.mockClear();
    render(<App services={services} />);
    await waitForIdle();
    return services;
};

export const restartApp = services => {
    screen.unmount();
    return launchApp(services);
};

/** Opens Home for a user who has finished onboarding. Takes `today` and the options of seedServices; returns the services. */
export const openApp = async ({ today, ...seedOptions } = {}) => {
    const services = await createTestServices({ today });
    await seedServices(services, seedOptions);
    return launchApp(services);
};

export const returnToForeground = async () => {
    await act(async () =>
        AppState.addEventListener.mock.calls.forEach(
            ([eventName, listener]) => eventName === 'change' && listener('active'),
        ),
    );
    await waitForIdle();
};

/** Presses the control named `name`. With several, it presses the last, which is the one in the top sheet. */
export const press = async (name, role = 'button') => {
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
    await waitForIdle();
};

export const choose = name => press(name, 'radio');

export const openTab = async name => {
    fireEvent.press(screen.getAllByLabelText(name).at(-1));
    await waitForIdle();
};

export const typeText = async (label, text) => {
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
    await waitForIdle();
};

export const toggleSwitch = async label => {
    const control = screen.getByRole('switch', { name: label });
    fireEvent(control, 'valueChange', !control.props.accessibilityState.checked);
    await waitForIdle();
};

/** Sets the DateTimeField labelled `label` to a date or time string. */
export const pickDateTime = async (label, value) => {
    await press(new RegExp(`^${label}: `));
    fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
    await waitForIdle();
};
