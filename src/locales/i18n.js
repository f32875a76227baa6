import { createInstance } from 'i18next';
import { memoize } from '../utils/memoize';
import backup from './tr/backup.json';
import calculators from './tr/calculators.json';
import calendar from './tr/calendar.json';
import calendarPdf from './tr/calendarPdf.json';
import common from './tr/common.json';
import home from './tr/home.json';
import leave from './tr/leave.json';
import legal from './tr/legal.json';
import onboarding from './tr/onboarding.json';
import patterns from './tr/patterns.json';
import petitions from './tr/petitions.json';
import premium from './tr/premium.json';
import profile from './tr/profile.json';
import salary from './tr/salary.json';
import savedCalculations from './tr/savedCalculations.json';
import settings from './tr/settings.json';
import sources from './tr/sources.json';

// common.json holds top-level groups; every other file is the group named after it.
const translation = {
    ...common,
    backup,
    calculators,
    calendar,
    calendarPdf,
    home,
    leave,
    legal,
    onboarding,
    patterns,
    petitions,
    premium,
    profile,
    salary,
    savedCalculations,
    settings,
    sources,
};

export const i18n = createInstance();

i18n.init({
    lng: 'tr',
    resources: { tr: { translation } },
    initAsync: false,
    // There is one namespace and every key is a nested path, so lookups skip the searches for other forms.
    keySeparator: '.',
    nsSeparator: false,
    ignoreJSONStructure: false,
    // React Native renders text as text, and the document builders escape their own output.
    interpolation: { escapeValue: false },
});

// The language never changes, so a text without parameters is looked up once.
const translateKey = memoize(key => i18n.t(key));

/** Translates outside React, and where useTranslation is too slow: in list rows and on each keystroke. */
export const translate = (key, parameters) => (parameters ? i18n.t(key, parameters) : translateKey(key));
