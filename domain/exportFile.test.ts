import { exportFileName } from './exportFile';

test.each([
  ['Facebook Marketplace', 'facebook-marketplace'],
  ['../../a:b\0', 'a-b'],
  ['متجري 店', 'متجري-店'],
  ['👍', 'listing'],
])('the file for %j starts with %s', (marketplace, start) => {
  const name = exportFileName(
    marketplace,
    { width: 800, height: 600 },
    'jpeg',
    new Date(2027, 0, 6, 4, 32, 5),
  );
  expect(name).toBe(`${start}-800x600-20270106-043205.jpg`);
});
