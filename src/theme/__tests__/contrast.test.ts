import { colord } from 'colord';

import { CATEGORY_PALETTE, NO_CATEGORY_COLOR } from '@/lib/categories/palette';

import { getCategoryColors } from '../categoryColors';
import { COLORS } from '../colors';

const PLAIN_BACKGROUNDS = ['background', 'sheet', 'surface', 'elevated', 'fill'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PLAIN_BACKGROUNDS, 'selectedSegment', 'accentFill', 'dangerFill'],
  secondaryText: PLAIN_BACKGROUNDS,
  accent: PLAIN_BACKGROUNDS,
  danger: PLAIN_BACKGROUNDS,
  background: ['text'],
  onAccent: ['accent'],
  onAccentFill: ['accentFill'],
  onDanger: ['danger'],
  onDangerFill: ['dangerFill'],
  onToast: ['toast'],
  toastAction: ['toast'],
};

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  it.each(PAIRS)('has a contrast of 4.5 or more for %s on %s', (text, background) => {
    const colors = COLORS[scheme];

    expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  // A restored backup can contain any color, so the extremes are included.
  it.each([...CATEGORY_PALETTE, NO_CATEGORY_COLOR, '#000000', '#FFFFFF', '#FFFF00'])(
    'has a contrast of 4.5 or more in a %s chip',
    (color) => {
      const { chipText, chipBackground } = getCategoryColors(color, scheme);

      expect(colord(chipText).contrast(chipBackground)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
