import { typography } from '../theme/tokens';

export const HEADER_OPTIONS = {
    headerTitleAlign: 'center',
    headerTitleStyle: {
        fontFamily: typography.title.fontFamily,
        fontSize: typography.title.fontSize,
        fontWeight: 'normal',
    },
};
