import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { ROUTES } from '../../config/routes';
import { PROFESSION_ICONS } from '../../config/tools';
import { REQUIRED_ERROR_KEY, buildFieldError } from '../../domain/fieldRules';
import { PROFESSIONS } from '../../domain/profile';
import { useForm } from '../../hooks/useForm';
import { useAcceptWelcome } from '../../hooks/useOnboarding';
import { DisclaimerCheckbox } from './DisclaimerCheckbox';
import { OfficialSourceLinks } from './OfficialSourceLinks';
import { OnboardingHeading } from './OnboardingHeading';

const requireChoice = value => (value ? { value } : buildFieldError(REQUIRED_ERROR_KEY));

const RULES = { profession: requireChoice, isDisclaimerAccepted: requireChoice };

export const WelcomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const acceptWelcome = useAcceptWelcome();
    const form = useForm({ rules: RULES, initialInputs: { profession: null, isDisclaimerAccepted: false } });
    const professionField = form.getFieldProps('profession');
    const disclaimerField = form.getFieldProps('isDisclaimerAccepted');

    const handleContinue = () => form.submit(values => acceptWelcome(values.profession));

    return (
        <ScreenLayout isPlain footer={<Button label={t('actions.continue')} onPress={handleContinue} />}>
            <OnboardingHeading
                headline={t('onboarding.headline')}
                introduction={t('onboarding.introduction')}
                action={
                    <Button
                        variant="plain"
                        label={t('backup.importAtOnboarding')}
                        onPress={() => navigation.navigate(ROUTES.ONBOARDING_IMPORT)}
                    />
                }
            />
            <FieldFrame
                label={t('onboarding.profession')}
                error={professionField.error && t('onboarding.professionRequired')}
                scrollRequest={professionField.scrollRequest}
            >
                <TileGrid role="radiogroup" aria-label={t('onboarding.profession')}>
                    {PROFESSIONS.map(profession => (
                        <Tile
                            key={profession}
                            icon={PROFESSION_ICONS[profession]}
                            title={t(`professions.${profession}.name`)}
                            subtitle={t(`professions.${profession}.summary`)}
                            isSelected={profession === professionField.value}
                            onPress={() => professionField.onChange(profession)}
                        />
                    ))}
                </TileGrid>
            </FieldFrame>
            <DisclaimerCheckbox
                {...disclaimerField}
                error={disclaimerField.error && t('onboarding.disclaimerRequired')}
            />
            <OfficialSourceLinks />
        </ScreenLayout>
    );
};
