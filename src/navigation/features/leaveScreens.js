import { ROUTES } from '../../config/routes';
import { LeaveEditorScreen } from '../../screens/leave/LeaveEditorScreen';

export const leaveScreens = [
    { name: ROUTES.LEAVE_EDITOR, component: LeaveEditorScreen, titleKey: 'leave.editor.newTitle' },
];
