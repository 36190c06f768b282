import { SYMPTOM_TYPES } from '../../entities';
import { needsCarePrompt } from '../carePrompt';

const listPromptingTypes = (severity) =>
  SYMPTOM_TYPES.filter((type) => needsCarePrompt({ type, severity }));

test('severity 5 prompts for every type', () => {
  expect(listPromptingTypes(5)).toEqual(SYMPTOM_TYPES);
});

test('severity 4 prompts for diarrhea, vomiting and abdominal pain', () => {
  expect(listPromptingTypes(4)).toEqual(['diarrhea', 'vomiting', 'abdominal_pain']);
});

test('severity 3 never prompts', () => {
  expect(listPromptingTypes(3)).toEqual([]);
});
