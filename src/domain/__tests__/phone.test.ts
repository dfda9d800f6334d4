import { formatPhone, parsePhone } from '../phone';

it.each([
  ['(11) 98765-4321', 'BR', '+5511987654321'],
  ['+1 213 373 4253', 'BR', '+12133734253'],
  ['+55 11 98765-4321', 'AQ', '+5511987654321'],
  ['98765-4321', 'BR', null],
  ['call 11 98765-4321', 'BR', null],
  ['', 'BR', null],
])('parses "%s" in %s as %s', (text, country, expectedNumber) => {
  expect(parsePhone(text, country)).toBe(expectedNumber);
});

it.each([
  ['+5511987654321', '(11) 98765-4321'],
  ['+12133734253', '+1 213 373 4253'],
])('formats %s for a Brazilian company as %s', (e164Number, expectedText) => {
  expect(formatPhone(e164Number, 'BR')).toBe(expectedText);
});
