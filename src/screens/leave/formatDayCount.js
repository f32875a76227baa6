import { translate } from '../../locales/i18n';

/** '12 gün' */
export const formatDayCount = count => translate('units.dayCount', { count });
