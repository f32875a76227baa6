// Neutral greys carry the layout, one accent marks actions and selection, and status colours mark status only.

export const BRAND_COLOR = '#4F46E5';

export const lightColors = {
    background: '#F4F5F7',
    surface: '#FFFFFF',
    surfaceRaised: '#FFFFFF',
    border: '#E4E7EC',
    inputBorder: '#D0D5DD',
    track: '#EAECF0',
    pressed: 'rgba(16, 24, 40, 0.08)',
    backdrop: '#101828',
    text: '#101828',
    textSecondary: '#475467',
    textTertiary: '#667085',
    accent: BRAND_COLOR,
    accentFill: BRAND_COLOR,
    accentTint: '#EEF2FF',
    onFill: '#FFFFFF',
    success: '#067647',
    successTint: '#ECFDF3',
    warning: '#B54708',
    warningTint: '#FFFAEB',
    danger: '#B42318',
    dangerFill: '#B42318',
    dangerTint: '#FEF3F2',
    toast: '#101828',
    toastAction: '#C7D2FE',
};

export const darkColors = {
    background: '#0C111D',
    surface: '#161B26',
    surfaceRaised: '#3B4354',
    border: '#2A3140',
    inputBorder: '#3B4354',
    track: '#252B37',
    pressed: 'rgba(255, 255, 255, 0.1)',
    backdrop: '#000000',
    text: '#F5F5F6',
    textSecondary: '#CECFD2',
    textTertiary: '#94969C',
    accent: '#A5B4FC',
    accentFill: BRAND_COLOR,
    accentTint: '#252A52',
    onFill: '#FFFFFF',
    success: '#75E0A7',
    successTint: '#0B3524',
    warning: '#FEC84B',
    warningTint: '#3A2A0B',
    danger: '#FDA29B',
    dangerFill: '#B42318',
    dangerTint: '#401814',
    toast: '#333A4A',
    toastAction: '#C7D2FE',
};

// Maps a tone to the names of its foreground and background colours.
export const tones = {
    neutral: { foreground: 'textSecondary', background: 'track' },
    accent: { foreground: 'accent', background: 'accentTint' },
    success: { foreground: 'success', background: 'successTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 6, md: 10, lg: 12, xl: 16 };
export const sizes = { touchTarget: 44, control: 48, row: 52 };

// Each weight is its own family. Android falls back to the system font when fontWeight is set on a custom font.
export const fonts = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

export const typography = {
    result: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    figure: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    title: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
    bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
    secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 1.3;
