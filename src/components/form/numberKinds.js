import { Platform } from 'react-native';
import { translate } from '../../locales/i18n';

// A duration may be typed as 1:10, and no number pad has a colon.
const DURATION_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

const NUMBER_KINDS = {
    money: { keyboardType: 'decimal-pad', unitKey: 'units.lira' },
    hours: { keyboardType: 'decimal-pad', unitKey: 'units.hour' },
    duration: { keyboardType: DURATION_KEYBOARD, unitKey: 'units.hour' },
    percent: { keyboardType: 'decimal-pad', unitKey: 'units.percent' },
    integer: { keyboardType: 'number-pad' },
};

/** Returns the input props for a kind of number. They also suit a TextField. */
export const getNumberInputProps = kind => {
    const { keyboardType, unitKey } = NUMBER_KINDS[kind];
    return {
        keyboardType,
        unit: unitKey && translate(unitKey),
        autoCorrect: false,
        // An iOS number pad has no return key; these two add a toolbar button that closes it.
        returnKeyType: 'done',
        inputAccessoryViewButtonLabel: translate('actions.done'),
    };
};
