import { ScreenLayout } from '../../components/ScreenLayout';
import { AboutSection } from './AboutSection';
import { DeleteDataSection } from './DeleteDataSection';
import { ProfileSection } from './ProfileSection';
import { SubscriptionSection } from './SubscriptionSection';

export const SettingsScreen = () => (
    <ScreenLayout>
        <ProfileSection />
        <SubscriptionSection />
        <AboutSection />
        <DeleteDataSection />
    </ScreenLayout>
);
