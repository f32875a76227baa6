import { screen } from '@testing-library/react-native';
import { openApp, openTab, press } from './app';
import { readRows } from './testDatabase';

/** Opens the Calendar tab with `entries` stored. Takes the options of openApp too, and returns the services. */
export const openCalendar = async ({ entries = [], tables, ...appOptions } = {}) => {
    const services = await openApp({ ...appOptions, tables: { ...tables, shift_entries: entries } });
    await openTab('Takvim');
    return services;
};

const buildDayPattern = dayAndMonth => new RegExp(`^${dayAndMonth} `);

/** `dayAndMonth` is as in '14 Ekim'. */
export const getDay = dayAndMonth => screen.getByLabelText(buildDayPattern(dayAndMonth));

export const pressDay = dayAndMonth => press(buildDayPattern(dayAndMonth));

export const readEntries = ({ database }) => readRows(database, 'shift_entries');

export const failNextWrite = ({ database }) =>
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('database or disk is full'));
