import { expect, test } from 'vitest';
import { maskContacts } from './mask-contacts';

test.each([
  ['Call +91 98765 43210 today', 'Call ••• today'],
  ['9876543210', '•••'],
  ['98765-43210 or (022) 2345 6789', '••• or •••'],
  ['(310) 555-0142', '•••'],
  ['555-0142', '•••'],
  ['+44 (0)20 7946 0958.', '•••.'],
  ['06.12.34.56.78', '•••'],
  ['06 12 34 56 78', '•••'],
  ['9 8 7 6 5 4 3 2 1 0', '•••'],
  ['WhatsApp:9876543210', 'WhatsApp:•••'],
  ['९८७६५ ४३२१०', '•••'],
  ['+65 2019 2023', '•••'],
  ['022 2019-2023', '•••'],
  ['Lead 2019-2023 9876543210', 'Lead 2019-2023 •••'],
  ['Asha (asha.rao+work@example.co.in)', 'Asha (•••)'],
  ['Write to ASHA@EXAMPLE.COM.', 'Write to •••.'],
  ['asha [at] example [dot] com', '•••'],
  ['asha @ example.com', '•••'],
  ['søren@teater.dk', '•••'],
])('masks %s', (text, masked) => expect(maskContacts(text)).toBe(masked));

test.each([
  'Kathak 2019-2023',
  'Tour (2019 – 2023)',
  'Season 2 (2019-2023)',
  'Seasons 2019/2020, 2021-22 2022-23',
  '2018 2019 2020',
  '2015-2018, 2019-2023',
  'Free from 2027-03-10',
  'Free 01/03/2027 - 15/03/2027',
  'Any day 10.30-12.30',
  'Rs 15000-20000 a day',
  '1,200,000 followers and 2000000 views',
  '102-76-104',
  'Blade Runner 2049',
  'Follow @asha.rao',
  'Live @ Wembley',
  'R&B, C++, 4K 120fps',
])('leaves %s alone', (text) => expect(maskContacts(text)).toBe(text));
