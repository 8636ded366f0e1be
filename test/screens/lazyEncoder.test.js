import { buildReturnWithCodes } from '../support/codeFixtures';
import { renderApp } from '../support/renderApp';

const mockOnLoad = jest.fn();

jest.mock('bwip-js/browser', () => mockOnLoad());

test('launch does not load bwip-js', async () => {
  await renderApp(buildReturnWithCodes([{}]));
  expect(mockOnLoad).not.toHaveBeenCalled();
});
