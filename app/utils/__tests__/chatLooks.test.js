import { excerpt, isJustEmoji } from '../chatWords';
import { photoShape } from '../photoShape';

test('a photo is framed in its own shape, within limits, and at 4:3 if that is unknown', () => {
  const urls = ['a-1200x1200.jpg', 'a-100x1600.jpg', 'a-1600x100.webp', 'a.jpg', 'a-0x0.jpg'];
  expect(urls.map((url) => photoShape({ url }))).toEqual([1, 3 / 4, 16 / 9, 4 / 3, 4 / 3]);
  expect(photoShape({ photo: { width: 1500, height: 1000 } })).toBe(1.5);
});

test('up to three emoji and nothing else are drawn large', () => {
  const large = ['👍🏽', '❤️', '👨‍👩‍👧‍👦🇵🇹⭐'];
  expect([...large, '👍👍👍👍', 'ok 👍', '7', null].filter(isJustEmoji)).toEqual(large);
});

test('an excerpt is one short line, and splits no emoji', () => {
  expect(excerpt({ text: 'two\n\nlines' })).toBe('“two lines”');
  expect(excerpt({ text: `a${'😀'.repeat(99)}` })).toBe(`“a${'😀'.repeat(59)}…”`);
  expect(excerpt({ text: null, imageUrl: '/media/a.jpg' })).toBe('A photo');
});
