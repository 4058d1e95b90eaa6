import mitLicense from '@assets/licenses/MIT.json';
import openFontLicense from '@assets/licenses/OFL-1.1.json';
import unicodeLicense from '@assets/licenses/Unicode-3.0.json';
import type { en } from '@/i18n/catalogues/en';
import { FONT_IDS, type FontId } from '@/lib/settings/fontCoverage';
import { FONTS } from '@/theme/fonts';

/** A bundled third-party work. Its notice and license are legal text and are not translated. */
export interface Credit {
  name: string;
  /** The catalogue key that describes what the app uses the work for. */
  purposeKey?: keyof typeof en.settings.about.purposes;
  copyright: string;
  license: { title: string; paragraphs: string[] };
}

const COPYRIGHTS_BY_FONT_ID: Record<FontId, string> = {
  1: 'Copyright 2022 The Shantell Sans Project Authors (https://github.com/arrowtype/shantell-sans)',
  2: 'Copyright (c) 2010-2012 Patrick Wagesreiter (mail@patrickwagesreiter.at)',
  3: 'Copyright 2014 The Caveat Project Authors (https://github.com/googlefonts/caveat)',
  4:
    'Copyright (c) 2015, Cadson Demak (info@cadsondemak.com)\n' +
    'Copyright (c) 2014, Pablo Impallari (www.impallari.com|impallari@gmail.com)',
  5: 'Copyright 2018 The Mali Project Authors (https://github.com/cadsondemak/Mali)',
  6: 'Copyright (c) YoonDesign Inc. All Rights Reserved.',
  7: 'Copyright 2018 The Gaegu Project Authors',
  8:
    'Copyright (c) 2010, NHN Corporation (http://www.nhncorp.com), with Reserved Font Name ' +
    'Nanum, Naver Nanum, NanumGothic, Naver NanumGothic, NanumMyeongjo, Naver NanumMyeongjo, ' +
    'NanumBrush, Naver NanumBrush, NanumPen, Naver NanumPen.',
  9: 'Copyright 2021 The Zen Kurenaido Project Authors (https://github.com/googlefonts/zen-kurenaido)',
  10:
    'Copyright 2021-2023 LXGW (https://github.com/lxgw/LxgwWenKai), ' +
    'with Reserved Font Names "霞鹜" and "LXGW".\n' +
    'Copyright 2020 The Klee Project Authors (https://github.com/fontworks-fonts/Klee)',
};

export const FONT_CREDITS: readonly Credit[] = [
  ...FONT_IDS.map((fontId) => ({
    name: FONTS[fontId].name,
    copyright: COPYRIGHTS_BY_FONT_ID[fontId],
    license: openFontLicense,
  })),
  {
    name: 'Ionicons',
    purposeKey: 'icons',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
    license: mitLicense,
  },
];

export const DATA_CREDITS: readonly Credit[] = [
  {
    name: 'Vacanza Holidays',
    purposeKey: 'holidays',
    copyright:
      'Copyright (c) Vacanza Team and individual contributors (see CONTRIBUTORS file)\n' +
      'Copyright (c) dr-prodigy <dr.prodigy.github@gmail.com>, 2017-2023\n' +
      'Copyright (c) ryanss <ryanssdev@icloud.com>, 2014-2017\n' +
      'All rights reserved.',
    license: mitLicense,
  },
  {
    name: 'holiday-cn',
    purposeKey: 'chineseHolidays',
    copyright: 'Copyright (c) 2019 NateScarlet',
    license: mitLicense,
  },
  {
    name: 'Unicode CLDR',
    purposeKey: 'countryNames',
    copyright: 'Copyright © 2016-2024 Unicode, Inc.',
    license: unicodeLicense,
  },
  {
    name: 'korean-lunar-calendar',
    purposeKey: 'koreanCalendar',
    copyright: 'Copyright (c) 2022 Jinil Lee',
    license: mitLicense,
  },
  {
    name: 'lunar-typescript',
    purposeKey: 'chineseCalendar',
    copyright: 'Copyright (c) 2020 6tail',
    license: mitLicense,
  },
];

export function getCredit(name: string): Credit {
  const credit = [...FONT_CREDITS, ...DATA_CREDITS].find((candidate) => candidate.name === name);
  if (!credit) throw new Error(`Unknown credit: name=${name}`);
  return credit;
}
