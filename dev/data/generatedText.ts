import type { Random } from './random';

const PEOPLE = ['Mum', 'Sam', 'Inés', 'Zoë', 'Priya', 'François', 'Noah', 'Olivia', 'the landlord'];

/** A title is one prefix and one suffix of the same template. */
const LATIN_TEMPLATES = [
  { prefixes: ['Call', 'Email', 'Meet', 'Lunch with', 'Café with', 'Reply to'], suffixes: PEOPLE },
  {
    prefixes: ['Buy', 'Order', 'Pick up', 'Restock'],
    suffixes: ['oat milk', 'eggs', 'coffee beans', 'batteries', 'printer ink', 'crème fraîche'],
  },
  {
    prefixes: ['Review', 'Send', 'Draft', 'Update', 'Print', 'Sign off'],
    suffixes: ['the budget', 'the roadmap', 'the contract', 'the slides', 'the release notes'],
  },
  {
    prefixes: ['Clean', 'Tidy', 'Paint', 'Measure', 'Fix the light in'],
    suffixes: ['the kitchen', 'the garage', 'the hallway', 'the balcony', 'the spare room'],
  },
  {
    prefixes: ['Book', 'Confirm', 'Reschedule', 'Pay for'],
    suffixes: ['the dentist', 'a haircut', 'the car service', 'yoga class', 'the train to Zürich'],
  },
  {
    prefixes: ['Renew', 'Cancel', 'Compare prices for'],
    suffixes: ['home insurance', 'the gym', 'the parking permit', 'broadband', 'the phone plan'],
  },
];

const KOREAN_TEMPLATES = [
  { prefixes: ['우유', '계란', '생일 선물', '기차표'], suffixes: ['사기', '주문하기'] },
  { prefixes: ['치과', '회의실', '미용실', '식당'], suffixes: ['예약하기', '예약 확인'] },
];

export const NOTES = [
  'Bring the insurance card.',
  'Second floor, room 4.\nRing the bell twice.',
  'Attach last year’s figures and copy the team.',
  'Ask about the discount before paying, and keep the receipt for the expense report.',
  'Closes at six on weekdays.',
  'Near the Champs-Élysées entrance.',
  '영수증 꼭 챙기기',
];

export const CATEGORY_NAMES = ['Work', 'Home', 'Health', 'Family', 'Study', 'Errands', 'Travel'];

export function generateTitle(random: Random): string {
  const templates = random.getBoolean(0.1) ? KOREAN_TEMPLATES : LATIN_TEMPLATES;
  const { prefixes, suffixes } = random.getElement(templates);
  return `${random.getElement(prefixes)} ${random.getElement(suffixes)}`;
}

export function generateYearlyTitle(random: Random): string {
  return `${random.getElement(['Birthday', 'Anniversary'])} card for ${random.getElement(PEOPLE)}`;
}
