import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { TOOLS } from '../../../config/tools';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { translate } from '../../../locales/i18n';
import { createThemedStyles } from '../../../theme/theme';
import { formatNumericDate } from '../../../utils/dateFormat';
import { getTimestampDate } from '../../../utils/dates';
import { formatResult } from '../calculatorFormat';

const DELETE_PANEL_WIDTH = 112;
const DELETE_THRESHOLD = 80;

const DeletePanel = ({ progress }) => {
    const styles = useStyles();
    // The panel is transparent at rest, or its colour would show along the edges of the row above it.
    const visibility = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }));
    return (
        <Animated.View aria-hidden style={[styles.deletePanel, visibility]}>
            <Icon name="trash-can-outline" color="onFill" />
            <AppText variant="label" color="onFill">
                {translate('actions.delete')}
            </AppText>
        </Animated.View>
    );
};

const renderDeletePanel = progress => <DeletePanel progress={progress} />;

/**
 * A tap reopens the calculation and a swipe deletes it. isEditing shows a delete button in place of both.
 * onDelete resolves to whether the row was deleted.
 */
export const SavedCalculationRow = memo(({ row, isEditing, onDelete }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const isFirstRender = useIsFirstRender();
    const swipeable = useRef(null);
    // The release that ends a swipe must not also count as a tap.
    const [isSwiping, setIsSwiping] = useState(false);
    const { id, type, title } = row;

    const reopen = () =>
        navigation.navigate(TOOLS[type].route, {
            savedCalculation: { id, title, inputs: JSON.parse(row.inputsJson) },
        });

    const handleSwipe = async () => {
        const isDeleted = await onDelete(row);
        if (!isDeleted) {
            swipeable.current?.close();
        }
    };

    const contentProps = {
        leading: <IconBadge icon={TOOLS[type].icon} />,
        title,
        subtitle: `${translate(`tools.${type}`)} · ${formatNumericDate(getTimestampDate(row.createdAt))}`,
        value: formatResult(JSON.parse(row.resultJson)),
    };

    if (isEditing) {
        const deleteButton = (
            <IconButton
                icon="trash-can-outline"
                color="danger"
                label={translate('savedCalculations.deleteRow', { title })}
                onPress={() => onDelete(row)}
            />
        );
        return <ListRow {...contentProps} trailing={deleteButton} />;
    }
    // Mounting the swipe gesture costs more than the row itself.
    if (isFirstRender) {
        return <ListRow {...contentProps} />;
    }
    return (
        <ReanimatedSwipeable
            ref={swipeable}
            rightThreshold={DELETE_THRESHOLD}
            overshootRight={false}
            childrenContainerStyle={styles.row}
            renderRightActions={renderDeletePanel}
            onSwipeableOpenStartDrag={() => setIsSwiping(true)}
            onSwipeableClose={() => setIsSwiping(false)}
            onSwipeableWillOpen={handleSwipe}
        >
            <ListRow
                {...contentProps}
                trailingIcon={null}
                disabled={isSwiping}
                accessibilityActions={[{ name: 'delete', label: translate('actions.delete') }]}
                onAccessibilityAction={event => event.nativeEvent.actionName === 'delete' && onDelete(row)}
                onPress={reopen}
            />
        </ReanimatedSwipeable>
    );
});

const useStyles = createThemedStyles(colors => ({
    row: { backgroundColor: colors.surface },
    deletePanel: {
        width: DELETE_PANEL_WIDTH,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.dangerFill,
    },
}));
