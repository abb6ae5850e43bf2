import { describe, expect, it } from 'vitest';

import { readTemperature } from './readTemperature';
import { splitWords } from './splitWords';

function listLevels(text) {
  const words = splitWords(text);
  return words.flatMap((_, index) => readTemperature(words, index) ?? []);
}

describe('readTemperature', () => {
  it.each([
    ['35.9', 'low'],
    ['36.0', 'normal'],
    ['37.4', 'normal'],
    ['37.5', 'high'],
    ['96.7', 'low'],
    ['96.8', 'normal'],
    ['99.4', 'normal'],
    ['99.5', 'high'],
  ])('classifies the boundary value %s as %s', (text, expectedLevel) => {
    expect(listLevels(text)).toEqual([expectedLevel]);
  });

  it.each([
    '38,4',
    '38°C',
    '38℃',
    '101F',
    '37 point 8',
    '37 8',
    'temp:39',
    'thirty-eight point six',
    '37.7 day 7',
    '38 day 7',
    'around 39 all afternoon',
    'thermometer said 102',
    "it's 39",
  ])('reads the notation "%s"', text => {
    expect(listLevels(text)).toEqual(['high']);
  });

  it.each([
    'I am 39',
    '40 years old',
    'diagnosed at 41',
    '102 kg',
    'I weigh 101.5',
    '100%',
    'bus 38',
    'at 3.40',
    '£38.50',
    '39 degrees outside',
    '38 degrees in Spain',
    'I can lift my arm to 90 degrees',
    '40 day wait',
  ])('reads no body temperature in "%s"', text => {
    expect(listLevels(text)).toEqual([]);
  });

  it.each([
    'mum of two, 39',
    'newly diagnosed, 39',
    '39 and in menopause',
    '41 next month',
    '43F, aching joints on letrozole',
  ])('reads the bare number in "%s" as an age', text => {
    expect(listLevels(text)).toEqual([]);
  });

  it.each([
    'queasy, 39',
    '39F',
    'temp is 39F and it keeps rising',
    'mum of two, 39 and shivering',
    'mum of two, temp 39',
    'mum of two, 38.6',
    'mum of two, 101',
    'hubby is at 103',
    'my wife is 102',
    'stuck at 39 all week',
  ])('reads the ambiguous number in "%s" as a temperature', text => {
    expect(listLevels(text)).toEqual(['high']);
  });

  it('reads a temperature that follows a weight', () => {
    expect(listLevels('I weigh 102 and it is 38.2 tonight')).toEqual(['high']);
  });
});
