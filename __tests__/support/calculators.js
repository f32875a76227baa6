import { screen } from '@testing-library/react-native';
import { openApp, press } from './app';

/** Opens the calculator named `toolName` from All Tools. Takes the options of openApp and returns the services. */
export const openCalculator = async (toolName, options) => {
    const services = await openApp(options);
    await press('Tüm araçlar');
    await press(new RegExp(toolName));
    return services;
};

export const getResultBar = () => screen.getByTestId('calculator-result');

/** Returns a saved_calculations row of a raise from ₺60.000 by 5%, created on day `index` + 1 of October 2026. */
export const buildSavedRaise = index => ({
    id: `saved-${index}`,
    type: 'raise',
    title: `Kayıt ${index + 1}`,
    inputsJson: JSON.stringify({ currentNet: '60.000', raisePercent: '5', inflationPercent: '' }),
    resultJson: JSON.stringify({ amountKurus: 6300000 }),
    createdAt: new Date(2026, 9, index + 1, 12).toISOString(),
});

export const buildSavedRaises = rowCount =>
    Array.from({ length: rowCount }, (_, index) => buildSavedRaise(index));
