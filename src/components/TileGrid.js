import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../utils/collections';

/** Lays out an even number of Tiles in two columns. */
export const TileGrid = ({ children, ...viewProps }) => (
    <View style={styles.grid} {...viewProps}>
        {splitIntoChunks(Children.toArray(children), 2).map(tiles => (
            <View key={tiles[0].key} style={styles.row}>
                {tiles}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { gap: 10 },
    row: { flexDirection: 'row', gap: 10 },
});
