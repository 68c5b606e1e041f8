import { expect, it } from 'vitest';
import type { Fold } from '../types/fold';
import { chooseLayout } from './chooseLayout';

const fold = (axis: Fold['axis'], offset: number, thickness: number, bent: boolean) => ({
  axis,
  offset,
  thickness,
  bent,
});

it.each([
  ['a phone, or a closed foldable', 390, 844, null, { kind: 'pages', short: false }],
  ['a phone on its side', 844, 390, null, { kind: 'pages', short: true }],
  ['a phone whose window has lost half its height', 390, 420, null, { kind: 'pages', short: false }],
  ['the largest tablet', 1376, 1032, null, { kind: 'pages' }],
  ['a book', 690, 829, fold('vertical', 345, 0, true), { kind: 'sideBySide', size: 345, hinged: true }],
  ['a laptop', 829, 690, fold('horizontal', 320, 0, true), { kind: 'stacked', size: 320, hinged: true, short: true }],
  ['a flip phone', 412, 915, fold('horizontal', 457, 0, true), { kind: 'stacked', short: false }],
  ['flat portrait', 690, 830, fold('vertical', 345, 0, false), { kind: 'stacked', size: 415, hinged: false }],
  ['flat landscape', 830, 690, fold('horizontal', 345, 0, false), { kind: 'sideBySide', size: 415, gap: 0 }],
  ['two flat screens', 1114, 720, fold('vertical', 540, 34, false), { kind: 'sideBySide', size: 540, gap: 34 }],
  ['a window that barely crosses the fold', 400, 829, fold('vertical', 345, 0, true), { kind: 'pages' }],
])('lays out %s', (_name, width, height, fold, layout) => {
  expect(chooseLayout({ width, height, fold, mouse: false })).toMatchObject(layout);
});

it.each([
  [700, { kind: 'pages' }],
  [1024, { kind: 'desktop', room: 'pages' }],
  [1280, { kind: 'desktop', room: 'across' }],
  [1920, { kind: 'desktop', room: 'thirdColumn' }],
])('lays out a window of %i points with a mouse', (width, layout) => {
  expect(chooseLayout({ width, height: 800, fold: null, mouse: true })).toMatchObject(layout);
});
