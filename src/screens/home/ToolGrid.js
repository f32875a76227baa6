import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { TOOLS } from '../../config/tools';

export const ToolGrid = ({ tools }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <TileGrid testID="tool-grid">
            {tools.map(tool => (
                <Tile
                    key={tool}
                    icon={TOOLS[tool].icon}
                    title={t(`tools.${tool}`)}
                    subtitle={t(`home.toolSummaries.${tool}`)}
                    onPress={() => navigation.navigate(TOOLS[tool].route)}
                />
            ))}
        </TileGrid>
    );
};
