import { ROUTES } from '../../config/routes';
import { LeaveCalculatorScreen } from '../../screens/leave/LeaveCalculatorScreen';
import { LeaveEditorScreen } from '../../screens/leave/LeaveEditorScreen';

export const leaveScreens = [
    { name: ROUTES.LEAVE_CALCULATOR, component: LeaveCalculatorScreen, titleKey: 'tools.leave' },
    { name: ROUTES.LEAVE_EDITOR, component: LeaveEditorScreen, titleKey: 'leave.editor.newTitle' },
];
