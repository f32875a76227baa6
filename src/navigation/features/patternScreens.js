import { ROUTES } from '../../config/routes';
import { PatternEditorScreen } from '../../screens/calendar/patterns/PatternEditorScreen';
import { PatternRunsScreen } from '../../screens/calendar/patterns/PatternRunsScreen';

export const patternScreens = [
    { name: ROUTES.PATTERN_EDITOR, component: PatternEditorScreen, titleKey: 'patterns.title' },
    { name: ROUTES.PATTERN_RUNS, component: PatternRunsScreen, titleKey: 'patterns.runs.title' },
];
