import { ScreenLayout } from '../../components/ScreenLayout';
import { BackupSection } from '../backup/BackupSection';
import { AboutSection } from './AboutSection';
import { DeleteDataSection } from './DeleteDataSection';
import { ProfileSection } from './ProfileSection';
import { SubscriptionSection } from './SubscriptionSection';

export const SettingsScreen = () => (
    <ScreenLayout>
        <ProfileSection />
        <SubscriptionSection />
        <BackupSection />
        <AboutSection />
        <DeleteDataSection />
    </ScreenLayout>
);
