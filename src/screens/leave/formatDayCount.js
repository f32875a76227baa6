import { translate } from '../../locales/i18n';

/** '12 gün', or '−12 gün' for days that are subtracted. */
export const formatDayCount = dayCount =>
    `${dayCount < 0 ? '−' : ''}${translate('units.dayCount', { count: Math.abs(dayCount) })}`;
