import { Text } from '@/components/Text';
import { splitByMatches } from '@/lib/search/highlights';
import type { SearchTerms } from '@/lib/search/searchTerms';
import { createStylesHook } from '@/theme/theme';
import type { TextVariant } from '@/theme/typography';

interface HighlightedTextProps {
  text: string;
  terms: SearchTerms;
  /** The variant of the enclosing `Text`. */
  variant: TextVariant;
}

/** The content of a `Text`, with each match of `terms` highlighted. */
export function HighlightedText({ text, terms, variant }: HighlightedTextProps) {
  const styles = useStyles();
  return splitByMatches(text, terms).map((span, index) =>
    span.isMatch ? (
      <Text key={index} variant={variant} color="onAccentFill" style={styles.match}>
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}

const useStyles = createStylesHook((colors) => ({ match: { backgroundColor: colors.accentFill } }));
