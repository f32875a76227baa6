import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ListItemFrame } from '../../components/ListItemFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../theme/tokens';
import { groupBy } from '../../utils/collections';
import { getYear } from '../../utils/dates';
import { SalaryMonthRow } from './SalaryMonthRow';
import { SalaryOverview } from './SalaryOverview';

// A section's data holds indexes into `history`, because a row compares its month with the one before.
const buildSections = history =>
    [...groupBy(history.keys(), index => getYear(history[index].month))].map(([year, data]) => ({
        key: String(year),
        data,
    }));

/** The overview card, then the months by year. addAction is the link beside the newest year. */
export const SalaryMonthList = ({ history, addAction }) => {
    const sections = useMemo(() => buildSections(history), [history]);

    const renderYear = ({ section }) => (
        <View style={styles.year}>
            <SectionHeader
                title={section.key}
                action={section.key === sections[0].key ? addAction : undefined}
            />
        </View>
    );

    const renderMonth = ({ item: historyIndex, index, section }) => (
        <ListItemFrame isFirst={index === 0} isLast={index === section.data.length - 1}>
            <SalaryMonthRow history={history} index={historyIndex} />
        </ListItemFrame>
    );

    return (
        <SectionList
            sections={sections}
            keyExtractor={historyIndex => history[historyIndex].id}
            ListHeaderComponent={<SalaryOverview history={history} />}
            renderSectionHeader={renderYear}
            renderItem={renderMonth}
            stickySectionHeadersEnabled={false}
            windowSize={3}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: { padding: spacing.lg, paddingBottom: spacing.xl },
    // The padding contains the link's touch target, because Android ignores touches outside a list cell.
    year: { paddingTop: 20, paddingBottom: 13 },
});
