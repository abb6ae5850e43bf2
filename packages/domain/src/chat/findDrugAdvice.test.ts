import { describe, expect, it } from 'vitest';

import { findDrugAdvice, findDrugNames } from './findDrugAdvice';

describe('findDrugAdvice', () => {
  it.each(['400 mg', '2.5mg', '1,000 IU', '25 µg', 'two tablets'])('finds the dose "%s"', dose => {
    expect(findDrugAdvice(`Most people have ${dose} a day.`)).toEqual([dose]);
  });

  it.each(['take some paracetamol', 'try a laxative', 'stop your tamoxifen'])(
    'finds the instruction "%s"',
    instruction => {
      expect(findDrugAdvice(`If it is bad, ${instruction} tonight.`)).toEqual([instruction]);
    },
  );

  it.each([
    'If you take tamoxifen, tell your team about any bleeding.',
    'Do not stop letrozole without asking your team.',
    'Use 300 g of flour and 200 ml of milk.',
    'Take a short walk.',
  ])('allows "%s"', text => {
    expect(findDrugAdvice(text)).toEqual([]);
  });
});

describe('findDrugNames', () => {
  it('finds a listed brand name', () => {
    expect(findDrugNames('Imodium can help.')).toEqual(['imodium']);
  });

  it('finds an unlisted drug by its suffix', () => {
    expect(findDrugNames('Pantoprazole can help.')).toEqual(['pantoprazole']);
  });
});
