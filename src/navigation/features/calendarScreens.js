import { ROUTES } from '../../config/routes';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { DutySwapScreen } from '../../screens/calendar/editor/DutySwapScreen';
import { ShiftEditorScreen } from '../../screens/calendar/editor/ShiftEditorScreen';
import { ShiftTypeEditorScreen } from '../../screens/calendar/types/ShiftTypeEditorScreen';
import { ShiftTypesScreen } from '../../screens/calendar/types/ShiftTypesScreen';

export const calendarScreens = [
    {
        name: ROUTES.CALENDAR,
        component: CalendarScreen,
        titleKey: 'calendar.title',
        tab: { labelKey: 'calendar.title', icon: 'calendar-month-outline' },
    },
    { name: ROUTES.SHIFT_EDITOR, component: ShiftEditorScreen, titleKey: 'calendar.editor.addTitle' },
    { name: ROUTES.DUTY_SWAP, component: DutySwapScreen, titleKey: 'calendar.swap.title' },
    { name: ROUTES.SHIFT_TYPES, component: ShiftTypesScreen, titleKey: 'calendar.types.title' },
    { name: ROUTES.SHIFT_TYPE_EDITOR, component: ShiftTypeEditorScreen, titleKey: 'calendar.types.addTitle' },
];
