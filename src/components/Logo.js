import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLOR, lightColors } from '../theme/tokens';

export const Logo = ({ size }) => (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
        <Rect width={48} height={48} rx={12} fill={BRAND_COLOR} />
        <Path
            d="M16.5 12.5v23M32.5 12.5 22.5 24l10 11.5"
            fill="none"
            stroke={lightColors.onFill}
            strokeWidth={4.6}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    </Svg>
);
