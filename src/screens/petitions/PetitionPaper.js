import { Platform, StyleSheet, Text, View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, fonts, lightColors, spacing } from '../../theme/tokens';

const A4_HEIGHT_TO_WIDTH = 297 / 210;
const SERIF_FONT = Platform.select({ android: 'serif', default: 'Times New Roman' });
const HIGHLIGHT_COLOR = '#FEF0C7';
// React Native has no text-indent, so two em spaces start a paragraph.
const PARAGRAPH_INDENT = '\u2003\u2003';

const PaperLine = ({ segments, indent, style }) => (
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, style]}>
        {indent}
        {segments.map(({ text, blankLabel }, index) =>
            blankLabel ? <Text key={index} style={styles.blank}>{`[${blankLabel}]`}</Text> : text,
        )}
    </Text>
);

const PaperLines = ({ lines, indent, style }) => (
    <View style={style}>
        {lines.map((segments, index) => (
            <PaperLine key={index} segments={segments} indent={indent} />
        ))}
    </View>
);

// Each row has a column per signer, so the names stay level however the text above or below them wraps.
const SignatureRow = ({ signatures, parts, style }) => (
    <View style={[styles.signatureRow, style]}>
        {signatures.map((signature, index) => (
            <View key={index} style={styles.signatureColumn}>
                {parts.map(
                    part =>
                        signature[part] && (
                            <PaperLine key={part} segments={signature[part]} style={styles.centered} />
                        ),
                )}
            </View>
        ))}
    </View>
);

/** Draws a composed petition in the layout of its PDF, at a size that is readable on a phone. */
export const PetitionPaper = ({ petition }) => {
    const paperWidth = useWindowDimensions().width - 2 * spacing.lg;
    return (
        <View testID="petition-paper" style={[styles.paper, { minHeight: paperWidth * A4_HEIGHT_TO_WIDTH }]}>
            <PaperLine segments={petition.date} style={styles.date} />
            <PaperLine segments={petition.addressee} style={[styles.centered, styles.addressee]} />
            <PaperLine segments={petition.subject} />
            <PaperLines lines={petition.paragraphs} indent={PARAGRAPH_INDENT} style={styles.paragraphs} />
            <SignatureRow
                signatures={petition.signatures}
                parts={['statement']}
                style={styles.signingSpace}
            />
            <SignatureRow signatures={petition.signatures} parts={['name', 'title']} />
            <PaperLines lines={petition.contactLines} />
            {petition.attachmentLines.length > 0 && <PaperLines lines={petition.attachmentLines} />}
        </View>
    );
};

// Paper is white in both themes, so it takes the light colours directly.
const styles = StyleSheet.create({
    paper: {
        gap: spacing.md,
        padding: spacing.xl,
        backgroundColor: lightColors.surface,
        borderWidth: 1,
        borderColor: lightColors.border,
        borderRadius: 2,
        boxShadow: '0 2px 8px rgba(16, 24, 40, 0.08)',
    },
    text: { fontFamily: SERIF_FONT, fontSize: 14, lineHeight: 20, color: lightColors.text },
    blank: {
        fontFamily: fonts.medium,
        fontSize: 12,
        color: lightColors.warning,
        backgroundColor: HIGHLIGHT_COLOR,
    },
    centered: { textAlign: 'center' },
    date: { textAlign: 'right' },
    addressee: { marginVertical: spacing.xs, fontWeight: 'bold' },
    paragraphs: { gap: 6 },
    signatureRow: { flexDirection: 'row', justifyContent: 'flex-end' },
    signatureColumn: { width: '50%', paddingHorizontal: spacing.xs },
    signingSpace: { marginBottom: spacing.md },
});
