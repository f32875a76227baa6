import { ROUTES } from '../../config/routes';
import { BackupImportScreen } from '../../screens/backup/BackupImportScreen';
import { PdfPreviewScreen } from '../../screens/documents/PdfPreviewScreen';
import { AllToolsScreen } from '../../screens/home/AllToolsScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';

export const homeScreens = [
    {
        name: ROUTES.HOME,
        component: HomeScreen,
        titleKey: 'home.tab',
        tab: { labelKey: 'home.tab', icon: 'home-outline' },
        options: { headerShown: false },
    },
    { name: ROUTES.ALL_TOOLS, component: AllToolsScreen, titleKey: 'home.allTools' },
    { name: ROUTES.PROFILE, component: ProfileScreen, titleKey: 'profile.title' },
    { name: ROUTES.BACKUP_IMPORT, component: BackupImportScreen, titleKey: 'backup.import' },
    { name: ROUTES.PDF_PREVIEW, component: PdfPreviewScreen, titleKey: 'pdf.title' },
];
