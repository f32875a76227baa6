import { ScreenLayout } from '../../components/ScreenLayout';
import { CALCULATOR_TYPES } from '../../domain/tools';
import { ToolGrid } from './ToolGrid';

export const AllToolsScreen = () => (
    <ScreenLayout>
        <ToolGrid tools={CALCULATOR_TYPES} />
    </ScreenLayout>
);
