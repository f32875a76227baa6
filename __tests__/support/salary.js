import { choose, openApp, openTab, press } from './app';
import { buildSalaryRows } from './salaryRows';

/** Opens the salary tab over `records` (see buildSalaryRows). Takes the options of openApp; returns the services. */
export const openSalaryTab = async (records, { tables, ...options } = {}) => {
    const services = await openApp({ ...options, tables: { ...buildSalaryRows(records), ...tables } });
    await openTab('Maaş');
    return services;
};

export const chooseSalaryMonth = async monthName => {
    await press(/^Ay: /);
    await choose(monthName);
};

export const addSalaryItem = async kindName => {
    await press('Kalem ekle');
    await choose(kindName);
};
