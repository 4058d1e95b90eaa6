import { normalizeSearchText } from '../normalizeSearchText';

function isMatch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

describe('normalizeSearchText', () => {
  it.each([
    ['Buy MILK', 'buy milk'],
    ['İzin', 'izin'],
    ['Işık', 'isik'],
    ['Café', 'cafe'],
    ['Cafe\u0301', 'cafe'],
    ['Đi chợ Tết', 'di cho tet'],
    ['Straße', 'strasse'],
    ['Œufs à Łódź', 'oeufs a lodz'],
    ['Mum’s', "mum's"],
    ['ＡＢＣ\u3000１２３', 'abc 123'],
    ['ｶﾞｽ', 'ガス'],
    ['か\u3099', 'が'],
    ['\u110b\u116e\u110b\u1172', '우유'],
    ['ЧАЙ', 'чай'],
    ['Ёлка', 'елка'],
  ])('converts %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each(['우유 사기', 'ㅋㅋㅠㅠ', 'がっこう', 'ซื้อน้ำ', '买牛奶', '👨‍👩‍👧'])(
    'leaves %s unchanged',
    (text) => {
      expect(normalizeSearchText(text)).toBe(text);
    },
  );

  it.each([
    ['강', '가'],
    ['がき', 'か'],
    ['パン', 'バン'],
    ['ข้าว', 'ขาว'],
    ['мой', 'мои'],
  ])('does not match %s with the query %s', (text, query) => {
    expect(isMatch(text, query)).toBe(false);
  });
});
