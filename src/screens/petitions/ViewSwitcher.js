import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { spacing } from '../../theme/tokens';

const VIEWS = ['fields', 'preview'];

export const ViewSwitcher = memo(({ view, onChange }) => {
    const { t } = useTranslation();

    const handleChange = nextView => {
        Keyboard.dismiss();
        onChange(nextView);
    };

    return (
        <View style={styles.container}>
            <SegmentedControl
                label={t('petitions.views.label')}
                options={VIEWS.map(value => ({ value, label: t(`petitions.views.${value}`) }))}
                value={view}
                onChange={handleChange}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
