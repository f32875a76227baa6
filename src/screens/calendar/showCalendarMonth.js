import { ROUTES } from '../../config/routes';
import { getMonth } from '../../utils/dates';

/** Closes the stacked screens and shows the month of `date` in the Calendar tab. */
export const showCalendarMonth = (navigation, date) =>
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.CALENDAR, params: { month: getMonth(date) } });
