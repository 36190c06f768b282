import { applyDraftEdits } from '../foodDraft';

const edits = { name: 'Yogurt with honey', kcalPerServing: 160, proteinGPerServing: 17 };

test('an unchanged name keeps the identity of the food', () => {
  const draft = { id: 'food', catalogId: 'usda:1', name: edits.name };
  expect(applyDraftEdits(draft, edits)).toMatchObject({ id: 'food', catalogId: 'usda:1' });
});

test('a new name makes another food', () => {
  expect(applyDraftEdits({ id: 'food', catalogId: 'usda:1', name: 'Yogurt' }, edits)).toEqual(
    edits,
  );
});

test('a renamed product keeps its barcode', () => {
  const draft = { barcode: '0042563008123', name: '' };
  expect(applyDraftEdits(draft, edits)).toMatchObject({ barcode: draft.barcode, name: edits.name });
});
