import { screen } from 'expo-router/testing-library';

import { renderApp } from './helpers/render-app';
import { createScenarioDevice } from './helpers/scenario';

const mockOnPdfLibraryEvaluated = jest.fn();

jest.mock('@cantoo/pdf-lib', () => {
  mockOnPdfLibraryEvaluated();
  return jest.requireActual('@cantoo/pdf-lib');
});

test('launching into Export does not evaluate the PDF library', async () => {
  await renderApp({ device: await createScenarioDevice('demo'), url: '/export' });

  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeOnTheScreen();
  expect(mockOnPdfLibraryEvaluated).not.toHaveBeenCalled();
});
