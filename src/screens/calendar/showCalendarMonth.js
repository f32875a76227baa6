import { ROUTES } from '../../config/routes';
import { getMonth } from '../../utils/dates';

/** Closes the stacked screens and shows the month of `dateOrMonth` in the Calendar tab. */
export const showCalendarMonth = (navigation, dateOrMonth) =>
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.CALENDAR, params: { month: getMonth(dateOrMonth) } });
