import { confirmLinePrice, moveLine, revertLines } from './lineEdits.js';

const [walls, ceiling, trim] = ['walls', 'ceiling', 'trim'].map(id => ({
  id,
  unitPrice: '100.00',
}));

describe('moveLine', () => {
  it('moves a line to a later index', () => {
    expect(moveLine([walls, ceiling, trim], 0, 2)).toEqual([
      ceiling,
      trim,
      walls,
    ]);
  });

  it('moves a line to an earlier index', () => {
    expect(moveLine([walls, ceiling, trim], 2, 1)).toEqual([
      walls,
      trim,
      ceiling,
    ]);
  });
});

describe('confirmLinePrice', () => {
  it('makes a suggestion stated and keeps its price before markup', () => {
    expect(
      confirmLinePrice({ priceSource: 'suggested', basePrice: 900 }),
    ).toEqual({ priceSource: 'stated', basePrice: 900 });
  });

  it('leaves a price from the price book unchanged', () => {
    expect(confirmLinePrice({ priceSource: 'priceBook' })).toEqual({
      priceSource: 'priceBook',
    });
  });
});

describe('revertLines', () => {
  it('restores a removed line at its index', () => {
    const edit = { before: [walls, ceiling, trim], after: [walls, trim] };

    expect(revertLines(edit.after, edit)).toEqual(edit.before);
  });

  it('removes added lines and restores changed ones', () => {
    const edit = {
      before: [walls],
      after: [{ ...walls, unitPrice: '120.00' }, trim],
    };

    expect(revertLines(edit.after, edit)).toEqual([walls]);
  });

  it('keeps later edits to other lines', () => {
    const edit = { before: [walls, ceiling], after: [walls] };
    const editedWalls = { ...walls, unitPrice: '250.00' };

    expect(revertLines([editedWalls, trim], edit)).toEqual([
      editedWalls,
      ceiling,
      trim,
    ]);
  });

  it('does not duplicate a removed line that is already back', () => {
    const edit = { before: [walls, ceiling], after: [walls] };

    expect(revertLines(edit.before, edit)).toEqual(edit.before);
  });
});
