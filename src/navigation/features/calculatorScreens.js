import { ROUTES } from '../../config/routes';
import { DutyScreen } from '../../screens/calculators/DutyScreen';
import { ExtraLessonScreen } from '../../screens/calculators/ExtraLessonScreen';
import { OvertimeScreen } from '../../screens/calculators/overtime/OvertimeScreen';
import { RaiseScreen } from '../../screens/calculators/raise/RaiseScreen';
import { SavedCalculationsScreen } from '../../screens/calculators/saved/SavedCalculationsScreen';
import { TravelScreen } from '../../screens/calculators/TravelScreen';
import { SourcesScreen } from '../../screens/sources/SourcesScreen';

export const calculatorScreens = [
    { name: ROUTES.EXTRA_LESSON_CALCULATOR, component: ExtraLessonScreen, titleKey: 'tools.extraLesson' },
    { name: ROUTES.DUTY_CALCULATOR, component: DutyScreen, titleKey: 'tools.duty' },
    { name: ROUTES.TRAVEL_CALCULATOR, component: TravelScreen, titleKey: 'tools.travel' },
    { name: ROUTES.RAISE_CALCULATOR, component: RaiseScreen, titleKey: 'tools.raise' },
    { name: ROUTES.OVERTIME_CALCULATOR, component: OvertimeScreen, titleKey: 'tools.overtime' },
    {
        name: ROUTES.SAVED_CALCULATIONS,
        component: SavedCalculationsScreen,
        titleKey: 'savedCalculations.title',
    },
    { name: ROUTES.SOURCES, component: SourcesScreen, titleKey: 'sources.title' },
];
