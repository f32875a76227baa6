import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme/tokens';

// Google Play requires an independent app that gives government information to link its official sources.
const OFFICIAL_DOMAINS = ['mevzuat.gov.tr', 'resmigazete.gov.tr', 'hmb.gov.tr', 'gib.gov.tr'];

export const OfficialSourceLinks = () => {
    const { t } = useTranslation();
    const openLink = useOpenLink();
    return (
        <Section title={t('onboarding.officialSources')}>
            <View style={styles.links}>
                {OFFICIAL_DOMAINS.map(domain => (
                    <TextLink
                        key={domain}
                        role="link"
                        label={domain}
                        style={styles.link}
                        onPress={() => openLink(`https://www.${domain}`)}
                    />
                ))}
            </View>
        </Section>
    );
};

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.sm },
    link: { flexGrow: 1, minWidth: '50%', justifyContent: 'flex-start' },
});
