import { ROUTES } from './routes';

export const TOOLS = {
    extraLesson: { icon: 'school-outline', route: ROUTES.EXTRA_LESSON_CALCULATOR },
    duty: { icon: 'hospital-box-outline', route: ROUTES.DUTY_CALCULATOR },
    travel: { icon: 'bag-suitcase-outline', route: ROUTES.TRAVEL_CALCULATOR },
    raise: { icon: 'trending-up', route: ROUTES.RAISE_CALCULATOR },
    overtime: { icon: 'clock-plus-outline', route: ROUTES.OVERTIME_CALCULATOR },
    leave: { icon: 'beach', route: ROUTES.LEAVE_CALCULATOR },
    shifts: { icon: 'calendar-sync-outline', route: ROUTES.CALENDAR },
};

export const PROFESSION_ICONS = {
    teacher: 'school-outline',
    health: 'stethoscope',
    police: 'shield-outline',
    admin: 'briefcase-outline',
};
