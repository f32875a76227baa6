import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { TOOLS } from '../../config/tools';

/** `details` maps a tool to the text that replaces its general summary. */
export const ToolGrid = ({ tools, details }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <TileGrid testID="tool-grid">
            {tools.map(tool => (
                <Tile
                    key={tool}
                    icon={TOOLS[tool].icon}
                    title={t(`tools.${tool}`)}
                    subtitle={details?.[tool] ?? t(`home.toolSummaries.${tool}`)}
                    onPress={() => navigation.navigate(TOOLS[tool].route)}
                />
            ))}
        </TileGrid>
    );
};
