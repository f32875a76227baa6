import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useToday } from '../../context/TodayContext';
import { getMonth } from '../../utils/dates';

/**
 * Returns { month, setMonth, navigationCount }. A navigation with the `month` param selects that month in the same
 * render, and increments navigationCount.
 */
export const useSelectedMonth = () => {
    const { params } = useRoute();
    const today = useToday();
    const [month, setMonth] = useState(params?.month ?? getMonth(today));
    const [previous, setPrevious] = useState({ params, navigationCount: 0 });

    // Each navigation brings a new params object, also when it names the same month again.
    if (params?.month && params !== previous.params) {
        setPrevious({ params, navigationCount: previous.navigationCount + 1 });
        setMonth(params.month);
    }

    return { month, setMonth, navigationCount: previous.navigationCount };
};
