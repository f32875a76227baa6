import { ROUTES } from '../../config/routes';
import { MonthDetailScreen } from '../../screens/salary/detail/MonthDetailScreen';
import { MonthEditorScreen } from '../../screens/salary/editor/MonthEditorScreen';
import { SalaryScreen } from '../../screens/salary/SalaryScreen';

export const salaryScreens = [
    {
        name: ROUTES.SALARY,
        component: SalaryScreen,
        titleKey: 'salary.tab',
        tab: { labelKey: 'salary.tab', icon: 'wallet-outline' },
    },
    { name: ROUTES.SALARY_MONTH_DETAIL, component: MonthDetailScreen, titleKey: 'salary.tab' },
    { name: ROUTES.SALARY_MONTH_EDITOR, component: MonthEditorScreen, titleKey: 'salary.addMonth' },
];
