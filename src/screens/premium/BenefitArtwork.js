import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/theme';

const SIZE = 88;
const CALENDAR_CELL_INDEXES = Array.from({ length: 20 }, (_, index) => index);

const Petitions = ({ colors }) => (
    <G>
        <Path d="M30 24h28" stroke={colors.accent} strokeWidth={4} />
        <Path d="M26 37h42M20 45h48M20 53h30" stroke={colors.inputBorder} strokeWidth={3} />
        <Path d="M46 68c5-12 8-8 6-1s6-7 8-3 5 1 8 0" stroke={colors.accent} strokeWidth={2} />
    </G>
);

const Shifts = ({ colors }) => (
    <G>
        <Path d="M19 20h20" stroke={colors.accent} strokeWidth={4} />
        {CALENDAR_CELL_INDEXES.map(index => (
            <Rect
                key={index}
                x={17 + (index % 5) * 11.5}
                y={29 + Math.floor(index / 5) * 11.5}
                width={8}
                height={8}
                rx={2}
                fill={index % 3 === 0 ? colors.accent : colors.border}
            />
        ))}
    </G>
);

const Salary = ({ colors }) => (
    <G>
        <Path d="M18 28h52M18 48h52M18 68h52" stroke={colors.border} strokeWidth={1.5} />
        <Path d="m19 62 11-2 8-14 12 1 8-16 10-5" stroke={colors.accent} strokeWidth={3} />
        <Circle cx={68} cy={26} r={4} fill={colors.surface} stroke={colors.accent} strokeWidth={2.5} />
    </G>
);

const Calculations = ({ colors }) => (
    <G>
        <Path d="M55 8h14v24l-7-5-7 5z" fill={colors.accent} />
        <Path d="M20 26h20" stroke={colors.accent} strokeWidth={4} />
        <Path d="M20 43h24m12 0h12M20 54h18m18 0h12M20 65h26" stroke={colors.inputBorder} strokeWidth={3} />
        <Path d="M56 65h12" stroke={colors.accent} strokeWidth={3} />
    </G>
);

const DRAWINGS = { petitions: Petitions, shifts: Shifts, salary: Salary, calculations: Calculations };

/** A decorative stack of two pages, the top one showing what `benefit` produces. */
export const BenefitArtwork = ({ benefit }) => {
    const colors = useColors();
    const Drawing = DRAWINGS[benefit];
    const page = { x: 8, y: 8, width: 72, height: 72, rx: 10 };
    return (
        <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`} aria-hidden>
            <Rect {...page} fill={colors.accentFill} transform="rotate(-9 44 44)" />
            <G fill="none" strokeLinecap="round" strokeLinejoin="round" transform="rotate(4 44 44)">
                <Rect {...page} fill={colors.surface} stroke={colors.border} />
                <Drawing colors={colors} />
            </G>
        </Svg>
    );
};
